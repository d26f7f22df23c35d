import {
  countCalendarDays,
  type DateStyle,
  formatDate,
  getCityDate,
  type Instant,
} from '../utils/cityTime';
import {getLanguage, i18n} from './i18n';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

interface Reference {
  now: Date;
  timeZone: string;
}

/** Returns "Today", "Tomorrow" or "Yesterday", and otherwise the date in `style`. */
export function formatRelativeDay(
  value: Instant,
  {now, timeZone}: Reference,
  style: DateStyle = 'weekdayDate',
): string {
  switch (
    countCalendarDays(getCityDate(now, timeZone), getCityDate(value, timeZone))
  ) {
    case -1:
      return i18n.t('dates.yesterday');
    case 0:
      return i18n.t('dates.today');
    case 1:
      return i18n.t('dates.tomorrow');
    default:
      return formatDate(value, style, getLanguage(), timeZone);
  }
}

/** Returns the age of `instant`, such as "5 min ago", or its date after a week. */
export function formatTimeAgo(
  instant: Instant,
  {now, timeZone}: Reference,
): string {
  const minuteCount = Math.floor(
    (now.getTime() - new Date(instant).getTime()) / MINUTE_MS,
  );
  if (minuteCount < 1) {
    return i18n.t('dates.justNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('dates.minutesAgo', {count: minuteCount});
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return i18n.t('dates.hoursAgo', {
      count: Math.floor(minuteCount / MINUTES_PER_HOUR),
    });
  }
  const dayCount = countCalendarDays(
    getCityDate(instant, timeZone),
    getCityDate(now, timeZone),
  );
  return dayCount < DAYS_PER_WEEK
    ? i18n.t('dates.daysAgo', {count: dayCount})
    : formatDate(instant, 'date', getLanguage(), timeZone);
}
