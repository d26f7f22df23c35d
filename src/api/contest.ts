import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {getServerNow} from '../services/serverClock';
import {api, type RequestBody, type Schemas} from './client';
import {feedKeys} from './feed';
import {passportKeys} from './passport';

export type Contest = Schemas['Contest'];
export type LiveSeason = Schemas['LiveSeason'];
export type EndedSeason = Schemas['EndedSeason'];
export type ContestResult = Schemas['ContestResult'];

interface EntryInput {
  body: RequestBody<'post', '/api/v1/contest/entries'>;
  idempotencyKey: string;
}

export const contestKeys = {all: ['contest'] as const};

/** An editor can publish or end a season at any time. */
const MAX_REFETCH_DELAY_MS = 60_000;
/** Applies while the phone's estimate of the server's clock is ahead of it. */
const MIN_REFETCH_DELAY_MS = 2_000;

/** Returns the time until the live season ends or the next one starts, within the limits. */
function getRefetchDelayMs(contest: Contest | undefined): number {
  const boundary =
    contest?.live_season?.ends_at ?? contest?.next_season?.starts_at;
  const delayMs = boundary
    ? Date.parse(boundary) - getServerNow().getTime()
    : Infinity;
  return Math.min(
    Math.max(delayMs, MIN_REFETCH_DELAY_MS),
    MAX_REFETCH_DELAY_MS,
  );
}

export function useContest(): UseQueryResult<Contest> {
  return useQuery({
    queryKey: contestKeys.all,
    queryFn: ({signal}) => api.get('/api/v1/contest', {signal}),
    // A notification or a lost response can make the cached season wrong at any time.
    staleTime: 0,
    refetchInterval: ({state}) =>
      state.status === 'error'
        ? MAX_REFETCH_DELAY_MS
        : getRefetchDelayMs(state.data),
  });
}

/** Needs a connection. A failure also refetches, since the entry may have been stored. */
export function useSubmitContestEntry() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: EntryInput) =>
      api.post('/api/v1/contest/entries', input),
    onSuccess: result => {
      queryClient.setQueryData<Contest>(contestKeys.all, contest =>
        contest?.live_season
          ? {...contest, live_season: {...contest.live_season, result}}
          : contest,
      );
    },
    onSettled: () => {
      for (const queryKey of [
        contestKeys.all,
        passportKeys.all,
        feedKeys.all,
      ]) {
        queryClient.invalidateQueries({queryKey});
      }
    },
  });
}
