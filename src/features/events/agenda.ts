import type {EventSummary} from '../../api/events';
import {addCalendarDays} from '../../utils/cityTime';
import type {DateRange} from './calendarRanges';

export interface AgendaRow {
  day: string;
  /** Undefined for the day's heading. */
  event?: EventSummary;
  /** An earlier day of the agenda lists the same event. */
  isRepeated?: boolean;
}

/**
 * Lists each event under every day of `range` that it overlaps, after the events
 * that start on that day. `events` is ordered by start. While `hasMorePages`, the
 * agenda stops at the last loaded start, since later days would be incomplete.
 */
export function buildAgenda(
  events: readonly EventSummary[],
  range: DateRange,
  hasMorePages: boolean,
): AgendaRow[] {
  const lastStartDay = events[events.length - 1]?.first_day ?? range.start_date;
  const isDayLoaded = (day: string) =>
    !hasMorePages || day === range.start_date || day <= lastStartDay;

  const rows: AgendaRow[] = [];
  for (
    let day = range.start_date;
    day <= range.end_date && isDayLoaded(day);
    day = addCalendarDays(day, 1)
  ) {
    const dayEvents = [
      ...events.filter(event => event.first_day === day),
      ...events.filter(event => event.first_day < day && day <= event.last_day),
    ];
    if (dayEvents.length > 0) {
      rows.push(
        {day},
        ...dayEvents.map(event => ({
          day,
          event,
          isRepeated: day > range.start_date && day > event.first_day,
        })),
      );
    }
  }
  return rows;
}
