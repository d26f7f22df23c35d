import {useMemo} from 'react';
import {formatRelativeDay} from '../i18n/relativeDates';
import {useLanguage} from '../i18n/useLanguage';
import {getServerNow} from '../services/serverClock';
import {
  formatDate,
  formatDayRange,
  getCityTime,
  type Instant,
} from '../utils/cityTime';
import {useTimeZone} from './useCityClock';

/** Returns date formatters bound to the city's time zone and the app's language. */
export function useCityDates() {
  const timeZone = useTimeZone();
  const language = useLanguage();
  return useMemo(() => {
    const formatDayMonth = (instant: Instant) =>
      formatDate(instant, 'dayMonthLong', language, timeZone);
    const formatTime = (instant: Instant) => getCityTime(instant, timeZone);
    return {
      formatDayMonth,
      formatDayRange: (firstDay: Instant, lastDay: Instant) =>
        formatDayRange(firstDay, lastDay, language, timeZone),
      formatTime,
      formatDateTime: (instant: Instant) =>
        `${formatDayMonth(instant)}, ${formatTime(instant)}`,
      formatRelativeDay: (instant: Instant) =>
        formatRelativeDay(instant, {now: getServerNow(), timeZone}),
    };
  }, [language, timeZone]);
}
