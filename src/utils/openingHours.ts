const MINUTES_PER_DAY = 24 * 60;
const MS_PER_DAY = MINUTES_PER_DAY * 60 * 1000;
const CLOSING_SOON_MINUTES = 30;
const LOOK_AHEAD_DAYS = 7;

/** The city's `yyyy-MM-dd` date and `HH:mm` time. */
export interface WallClock {
  date: string;
  time: string;
}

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
export interface OpeningStatus {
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

export function getOpenStatus(
  hours: OpeningHours,
  clock: WallClock,
): OpeningStatus {
  const today = clock.date;
  const minute = parseMinutes(clock.time);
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

/** Returns 0 for a Sunday. `date` is `yyyy-MM-dd`, which parses as UTC. */
export function getDayOfWeek(date: string): number {
  return new Date(date).getUTCDay();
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

/** Lists the ranges from yesterday onwards in order, with adjacent ones merged. */
function listOpenRanges(hours: OpeningHours, today: string): MinuteRange[] {
  const ranges: MinuteRange[] = [];
  for (let dayOffset = -1; dayOffset <= LOOK_AHEAD_DAYS; dayOffset++) {
    const date = new Date(Date.parse(today) + dayOffset * MS_PER_DAY);
    const intervals =
      findOverride(hours, date.toISOString().slice(0, 10))?.intervals ??
      getWeeklyIntervals(hours, date.getUTCDay());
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

function findOverride(hours: OpeningHours, date: string) {
  return hours.overrides.find(override => override.date === date);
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

function buildStatusChange(minutes: number, today: string): StatusChange {
  const dayOffset = Math.floor(minutes / MINUTES_PER_DAY);
  const time = [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return {dayOffset, day: (getDayOfWeek(today) + dayOffset) % 7, time};
}
