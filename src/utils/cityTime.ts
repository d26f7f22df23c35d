import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {tr} from 'date-fns/locale/tr';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from './language';

/** A moment: a `Date`, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;

const locales = {tr, en: enGB};

const datePatterns = {
  day: 'd',
  dayMonth: 'd MMM',
  dayMonthLong: 'd MMMM',
  date: 'd MMM yyyy',
  dateLong: 'd MMMM yyyy',
  monthYear: 'LLLL yyyy',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayDate: {tr: 'd MMM EEE', en: 'EEE d MMM'},
  weekdayDateLong: {tr: 'd MMMM EEEE', en: 'EEEE d MMMM'},
};

export type DateStyle = keyof typeof datePatterns;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/**
 * Returns the wall clock in `timeZone` as `yyyy-MM-ddTHH:mm:ss`. It reads numeric
 * fields because Hermes lacks the `longOffset` zone names that `@date-fns/tz` needs.
 */
function getWallClock(instant: Instant | number, timeZone: string): string {
  const fields = getFormatter(timeZone).format(new Date(instant)).match(/\d+/g);
  const [month, day, year, hour, minute, second] = fields ?? [];
  // With `hour12: false`, some engines write the first hour of the day as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}:${second}`;
}

/** Returns `yyyy-MM-dd` in `timeZone`. A value that is already a calendar date is unchanged. */
export function getCityDate(value: Instant, timeZone: string): string {
  return typeof value === 'string' && CALENDAR_DATE.test(value)
    ? value
    : getWallClock(value, timeZone).slice(0, 10);
}

/** Returns `HH:mm` in `timeZone`. */
export function getCityTime(instant: Instant, timeZone: string): string {
  return getWallClock(instant, timeZone).slice(11, 16);
}

/** Returns the ISO instant at which `timeZone` reads `date` (`yyyy-MM-dd`) and `time` (`HH:mm`). */
export function toInstant(
  date: string,
  time: string,
  timeZone: string,
): string {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (timestamp: number) =>
    Date.parse(`${getWallClock(timestamp, timeZone)}Z`) - timestamp;
  // The second lookup corrects an estimate that fell across a daylight-saving change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
}

/** Adds `dayCount` to a `yyyy-MM-dd` date. */
export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Counts days between `yyyy-MM-dd` dates; negative when `toDate` is earlier. */
export function countCalendarDays(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Formats a `yyyy-MM-dd` date, or the day on which an instant falls in `timeZone`. */
export function formatDate(
  value: Instant,
  style: DateStyle,
  language: Language,
  timeZone: string,
): string {
  const pattern = datePatterns[style];
  return format(
    parseISO(getCityDate(value, timeZone)),
    typeof pattern === 'string' ? pattern : pattern[language],
    {locale: locales[language]},
  );
}

/** Formats two days as a range that names a shared month once, such as "11–17 January". */
export function formatDayRange(
  firstDay: Instant,
  lastDay: Instant,
  language: Language,
  timeZone: string,
): string {
  const formatAs = (day: Instant, style: DateStyle) =>
    formatDate(day, style, language, timeZone);
  const lastText = formatAs(lastDay, 'dayMonthLong');

  if (formatAs(firstDay, 'date') === formatAs(lastDay, 'date')) {
    return lastText;
  }
  return formatAs(firstDay, 'monthYear') === formatAs(lastDay, 'monthYear')
    ? `${formatAs(firstDay, 'day')}–${lastText}`
    : `${formatAs(firstDay, 'dayMonth')} – ${formatAs(lastDay, 'dayMonth')}`;
}
