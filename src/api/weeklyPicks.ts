import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {i18n} from '../i18n/i18n';
import {useAppSelector} from '../store/hooks';
import {useIsMember} from '../store/sessionSlice';
import {adminConsoleKeys} from './adminConsole';
import {api, buildRequest, type Schemas} from './client';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';

type WeeklyPicks = Schemas['WeeklyPicks'];
export type WeeklyPick = Schemas['WeeklyPick'];
type PinSchedule = Schemas['PinSchedule'];
export type PinList = Schemas['ManagedPinList'];
export type Pin = Schemas['ManagedPin'];

export const MAX_PIN_COUNT = 5;

export const weeklyPickKeys = {
  all: ['weeklyPicks'] as const,
  picks: (interests: readonly string[]) =>
    ['weeklyPicks', 'picks', interests] as const,
  pinSchedule: ['weeklyPicks', 'pinSchedule'] as const,
};

const savePinsWrite = defineWrite(
  'weeklyPicks.savePins',
  ({week_start, version, pins}: PinList) => ({
    request: buildRequest('put', '/api/v1/admin/weekly-picks', {
      body: {
        week_start,
        base_version: version,
        pins: pins.map(({target_type, target_id}) => ({
          target_type,
          target_id,
        })),
      },
    }),
    description: i18n.t('weeklyPicks:writes.savePins'),
    resourceKey: `weeklyPins:${week_start}`,
    invalidates: [weeklyPickKeys.all, adminConsoleKeys.decisions],
  }),
);

const pinScheduleUpdates = [
  onWrite(savePinsWrite, (schedule: PinSchedule, {week_start, pins}) => ({
    ...schedule,
    weeks: schedule.weeks.map(week =>
      week.week_start === week_start ? {...week, pins} : week,
    ),
  })),
];

/** The server reads a member's interests from the account. */
export function useWeeklyPicks(): UseQueryResult<WeeklyPicks> {
  const guestInterests = useAppSelector(
    state => state.preferences.guestInterests,
  );
  const interests = useIsMember() ? [] : guestInterests;
  return useQuery({
    queryKey: weeklyPickKeys.picks(interests),
    queryFn: ({signal}) =>
      api.get('/api/v1/weekly-picks', {query: {interests}, signal}),
    staleTime: 0,
  });
}

export function usePinSchedule(): UseQueryResult<PinSchedule> {
  return useOptimisticQuery(
    {
      queryKey: weeklyPickKeys.pinSchedule,
      queryFn: ({signal}) => api.get('/api/v1/admin/weekly-picks', {signal}),
      enabled: useIsMember(),
      staleTime: 0,
    },
    pinScheduleUpdates,
  );
}

export function useSavePins(): (pinList: PinList) => Promise<void> {
  return useQueuedWrite(savePinsWrite);
}
