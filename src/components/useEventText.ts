import {useTranslation} from 'react-i18next';
import type {EventSummary} from '../api/events';
import {useCityClock} from '../api/useCityClock';
import {formatRelativeDay} from '../i18n/relativeDates';
import {useLanguage} from '../i18n/useLanguage';
import {getServerNow} from '../services/serverClock';
import {formatDate, getCityTime} from '../utils/cityTime';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the state of `event` and its schedule as text, on the city's clock. */
export function useEventText(event: EventSummary) {
  const {t} = useTranslation('events');
  const language = useLanguage();
  const {date: today, timeZone} = useCityClock();
  const now = getServerNow();
  const [startsAt, endsAt] = [
    new Date(event.starts_at),
    new Date(event.ends_at),
  ];
  const startTime = getCityTime(startsAt, timeZone);
  const endTime = getCityTime(endsAt, timeZone);
  // A concert that ends after midnight overlaps two days but is described as one evening.
  const isMultiDay = endsAt.getTime() - startsAt.getTime() > DAY_MS;

  function getState() {
    if (event.is_cancelled) {
      return 'cancelled';
    }
    return endsAt <= now ? 'ended' : startsAt <= now ? 'started' : 'upcoming';
  }

  /** Returns what a row under the heading of `day` says, such as "20:30" or "Until 31 Jan". */
  function formatTimeOnDay(day: string): string {
    if (day === event.first_day) {
      return event.is_all_day ? t('allDay') : startTime;
    }
    if (day === event.last_day) {
      return event.is_all_day ? t('lastDay') : t('untilTime', {time: endTime});
    }
    const date = formatDate(event.last_day, 'dayMonth', language, timeZone);
    return t('untilDate', {date});
  }

  function formatShortSchedule(): string {
    const day = formatRelativeDay(event.first_day, {now, timeZone});
    if (event.first_day < today && today <= event.last_day) {
      return formatTimeOnDay(today);
    }
    return event.is_all_day ? day : `${day} · ${startTime}`;
  }

  const [firstDay, lastDay] = [event.first_day, event.last_day].map(day =>
    formatDate(day, 'weekdayDateLong', language, timeZone),
  );
  const timeRange = isMultiDay
    ? t('startAndEnd', {startTime, endTime})
    : `${startTime} – ${endTime}`;

  return {
    state: getState(),
    formatTimeOnDay,
    shortSchedule: formatShortSchedule(),
    dates: isMultiDay ? `${firstDay} – ${lastDay}` : `${firstDay}`,
    times: event.is_all_day ? t('allDay') : timeRange,
  } as const;
}
