import {TZDate} from '@date-fns/tz';
import {addDays, format} from 'date-fns';

/** Times are "HH:mm". A `close` that is not after `open` falls on the next day. */
export interface TimeInterval {
  open: string;
  close: string;
}

/** `day` 0 is Sunday. An override replaces the intervals that start on its `date`. */
export interface OpeningHours {
  weekly: (TimeInterval & {day: number})[];
  overrides: {date: string; intervals: TimeInterval[]}[];
}

/** A time of day in the city, `dayOffset` calendar days after today. */
export interface StatusChange {
  dayOffset: number;
  day: number;
  time: string;
}

/** `nextChange` is null when the state lasts for the whole look-ahead period. */
export interface OpenStatus {
  state: 'unknown' | 'open' | 'closingSoon' | 'closed';
  nextChange: StatusChange | null;
}

/** Minutes from today's midnight in the city; negative values lie in yesterday. */
interface MinuteRange {
  start: number;
  end: number;
}

export const EMPTY_OPENING_HOURS: OpeningHours = {weekly: [], overrides: []};
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const MINUTES_PER_DAY = 24 * 60;
const CLOSING_SOON_MINUTES = 30;
const LOOK_AHEAD_DAYS = 7;

export function getOpenStatus(
  hours: OpeningHours,
  now: Date | number,
  timeZone: string,
): OpenStatus {
  const cityNow = new TZDate(Number(now), timeZone);
  // Noon keeps calendar arithmetic clear of the phone's daylight saving changes.
  const today = new Date(
    cityNow.getFullYear(),
    cityNow.getMonth(),
    cityNow.getDate(),
    12,
  );
  const minute = cityNow.getHours() * 60 + cityNow.getMinutes();
  const range = listOpenRanges(hours, today).find(({end}) => minute < end);

  if (range && range.start <= minute) {
    if (range.end > LOOK_AHEAD_DAYS * MINUTES_PER_DAY) {
      return {state: 'open', nextChange: null};
    }
    const isClosingSoon = range.end - minute <= CLOSING_SOON_MINUTES;
    return {
      state: isClosingSoon ? 'closingSoon' : 'open',
      nextChange: buildStatusChange(range.end, today),
    };
  }
  if (hours.weekly.length === 0 && !findOverride(hours, today)) {
    return {state: 'unknown', nextChange: null};
  }
  return {
    state: 'closed',
    nextChange: range ? buildStatusChange(range.start, today) : null,
  };
}

export function isOpenAt(
  hours: OpeningHours,
  now: Date | number,
  timeZone: string,
): boolean {
  const {state} = getOpenStatus(hours, now, timeZone);
  return state === 'open' || state === 'closingSoon';
}

export function getWeeklyIntervals(
  hours: OpeningHours,
  day: number,
): TimeInterval[] {
  return hours.weekly
    .filter(interval => interval.day === day)
    .map(({open, close}) => ({open, close}));
}

export function replaceWeeklyIntervals(
  hours: OpeningHours,
  days: number[],
  intervals: TimeInterval[],
): OpeningHours {
  return {
    ...hours,
    weekly: [
      ...hours.weekly.filter(({day}) => !days.includes(day)),
      ...days.flatMap(day => intervals.map(interval => ({day, ...interval}))),
    ],
  };
}

/** Whether any two of one day's `intervals` share a minute. */
export function hasOverlap(intervals: TimeInterval[]): boolean {
  const ranges = intervals.map(interval => buildMinuteRange(interval, 0));
  return ranges.some((range, index) =>
    ranges
      .slice(index + 1)
      .some(other => range.start < other.end && other.start < range.end),
  );
}

export function areOpeningHoursValid(hours: OpeningHours): boolean {
  return ![
    ...DAYS_FROM_MONDAY.map(day => getWeeklyIntervals(hours, day)),
    ...hours.overrides.map(override => override.intervals),
  ].some(hasOverlap);
}

/** Lists the ranges from yesterday onwards in order, with adjacent ones merged. */
function listOpenRanges(hours: OpeningHours, today: Date): MinuteRange[] {
  const ranges: MinuteRange[] = [];
  for (let dayOffset = -1; dayOffset <= LOOK_AHEAD_DAYS; dayOffset++) {
    const date = addDays(today, dayOffset);
    const intervals =
      findOverride(hours, date)?.intervals ??
      getWeeklyIntervals(hours, date.getDay());
    ranges.push(...intervals.map(item => buildMinuteRange(item, dayOffset)));
  }
  ranges.sort((first, second) => first.start - second.start);

  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

function findOverride(hours: OpeningHours, date: Date) {
  return hours.overrides.find(
    override => override.date === format(date, 'yyyy-MM-dd'),
  );
}

function buildMinuteRange(
  {open, close}: TimeInterval,
  dayOffset: number,
): MinuteRange {
  const closeDayOffset = close <= open ? dayOffset + 1 : dayOffset;
  return {
    start: dayOffset * MINUTES_PER_DAY + parseMinutes(open),
    end: closeDayOffset * MINUTES_PER_DAY + parseMinutes(close),
  };
}

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function buildStatusChange(minutes: number, today: Date): StatusChange {
  const dayOffset = Math.floor(minutes / MINUTES_PER_DAY);
  const time = [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return {dayOffset, day: (today.getDay() + dayOffset) % 7, time};
}
