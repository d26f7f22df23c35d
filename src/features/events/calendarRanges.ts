import {addCalendarDays, countCalendarDays} from '../../utils/cityTime';

export type CalendarView = 'week' | 'month';

/** Inclusive `yyyy-MM-dd` dates. */
export interface DateRange {
  start_date: string;
  end_date: string;
}

const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;

function getMonthStart(date: string): string {
  return `${date.slice(0, 'yyyy-MM'.length)}-01`;
}

/** Returns the week or month that contains `date`. Weeks start on the weekday of `today`. */
export function getPageRange(
  view: CalendarView,
  date: string,
  today: string,
): DateRange {
  if (view === 'week') {
    const weekCount = Math.floor(
      countCalendarDays(today, date) / DAYS_PER_WEEK,
    );
    const startDate = addCalendarDays(today, weekCount * DAYS_PER_WEEK);
    return {
      start_date: startDate,
      end_date: addCalendarDays(startDate, DAYS_PER_WEEK - 1),
    };
  }
  const startDate = getMonthStart(date);
  const nextMonthStart = getMonthStart(
    addCalendarDays(startDate, MAX_DAYS_PER_MONTH),
  );
  return {start_date: startDate, end_date: addCalendarDays(nextMonthStart, -1)};
}

/** Returns the first day of the page before or after the one that contains `date`. */
export function getAdjacentPageStart(
  view: CalendarView,
  date: string,
  today: string,
  direction: 'previous' | 'next',
): string {
  const range = getPageRange(view, date, today);
  const adjacentDate =
    direction === 'next'
      ? addCalendarDays(range.end_date, 1)
      : addCalendarDays(range.start_date, -1);
  return getPageRange(view, adjacentDate, today).start_date;
}
