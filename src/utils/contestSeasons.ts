export const QUESTION_COUNT = 5;
export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

interface TimeLeft {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

/** Returns the largest whole unit until `endsAt`, or `null` once it has passed. */
export function getTimeLeft(endsAt: string, now: Date): TimeLeft | null {
  const minuteCount = Math.ceil(
    (Date.parse(endsAt) - now.getTime()) / MINUTE_MS,
  );
  if (minuteCount >= MINUTES_PER_DAY) {
    return {unit: 'days', count: Math.floor(minuteCount / MINUTES_PER_DAY)};
  }
  if (minuteCount >= MINUTES_PER_HOUR) {
    return {unit: 'hours', count: Math.floor(minuteCount / MINUTES_PER_HOUR)};
  }
  return minuteCount > 0 ? {unit: 'minutes', count: minuteCount} : null;
}
