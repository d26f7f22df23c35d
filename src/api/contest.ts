import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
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

export function useContest(): UseQueryResult<Contest> {
  return useQuery({
    queryKey: contestKeys.all,
    queryFn: ({signal}) => api.get('/api/v1/contest', {signal}),
    // A notification or a lost response can make the cached season wrong at any time.
    staleTime: 0,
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
