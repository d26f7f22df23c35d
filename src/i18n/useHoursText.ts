import {useTranslation} from 'react-i18next';
import type {TimeInterval} from '../utils/openingHours';

/** Returns the functions that put days and intervals into the app's language. */
export function useHoursText() {
  const {t} = useTranslation('hours');

  function getDayName(day: number): string {
    return t('days', {returnObjects: true})[day] ?? '';
  }

  function formatInterval({open, close}: TimeInterval): string {
    return open === '00:00' && close === open
      ? t('allDay')
      : `${open}–${close}`;
  }

  /** One interval per line. */
  function formatIntervals(intervals: TimeInterval[]): string {
    return intervals.map(formatInterval).join('\n') || t('states.closed');
  }

  return {getDayName, formatInterval, formatIntervals};
}
