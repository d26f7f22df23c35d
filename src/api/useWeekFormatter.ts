import {addCalendarDays} from '../utils/cityTime';
import {useCityDates} from './useCityDates';

const LAST_DAY_OFFSET = 6;

/** Returns a function that formats the week from the Monday `weekStart`. */
export function useWeekFormatter(): (weekStart: string) => string {
  const {formatDayRange} = useCityDates();
  return weekStart =>
    formatDayRange(weekStart, addCalendarDays(weekStart, LAST_DAY_OFFSET));
}
