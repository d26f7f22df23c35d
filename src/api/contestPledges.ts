import type {UseQueryResult} from '@tanstack/react-query';
import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {contestKeys} from './contest';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';

export type Pledge = Schemas['PledgeDetail'];
export type PledgeSeason = Schemas['PledgeSeason'];
export type PledgeSeasonList = Schemas['PledgeSeasonList'];

export type PledgeInput = Pick<Pledge, 'id' | 'reward' | 'venue'> & {
  seasonId: string;
};

const pledgeKeys = {
  list: (businessId: string) => ['contestPledges', businessId] as const,
};

/** Returns `seasons` with the pledge `input` in its season, as the server will list it. */
export function addPledge<Season extends PledgeSeason>(
  seasons: Season[],
  {seasonId, ...input}: PledgeInput,
): Season[] {
  const pledge = {
    ...input,
    is_withdrawn: false,
    issued_count: 0,
    collected_count: 0,
  };
  return seasons.map(season =>
    season.id === seasonId && !season.pledges.some(({id}) => id === pledge.id)
      ? {...season, pledges: [...season.pledges, pledge]}
      : season,
  );
}

/** A withdrawn pledge stays listed only if it has issued a voucher. */
export function withdrawPledge<Season extends PledgeSeason>(
  seasons: Season[],
  {id}: PledgeInput,
): Season[] {
  return seasons.map(season => ({
    ...season,
    pledges: season.pledges
      .map(pledge =>
        pledge.id === id ? {...pledge, is_withdrawn: true} : pledge,
      )
      .filter(pledge => !pledge.is_withdrawn || pledge.issued_count > 0),
  }));
}

const createPledgeWrite = defineWrite(
  'contestPledges.create',
  ({id, seasonId, reward, venue}: PledgeInput) => ({
    request: buildRequest(
      'post',
      '/api/v1/businesses/{business_id}/contest-pledges',
      {
        path: {business_id: venue.id},
        body: {id, season_id: seasonId, reward},
      },
    ),
    description: i18n.t('contestPledges:writes.create', {reward}),
    resourceKey: `contestPledges:${venue.id}:${seasonId}`,
    invalidates: [pledgeKeys.list(venue.id), contestKeys.all],
  }),
);

const withdrawPledgeWrite = defineWrite(
  'contestPledges.withdraw',
  ({id, seasonId, reward, venue}: PledgeInput) => ({
    request: buildRequest(
      'delete',
      '/api/v1/businesses/{business_id}/contest-pledges/{pledge_id}',
      {
        path: {business_id: venue.id, pledge_id: id},
      },
    ),
    description: i18n.t('contestPledges:writes.withdraw', {reward}),
    resourceKey: `contestPledges:${venue.id}:${seasonId}`,
    invalidates: [pledgeKeys.list(venue.id), contestKeys.all],
  }),
);

const pledgeUpdates = [
  onWrite(createPledgeWrite, (list: PledgeSeasonList, input) => ({
    ...list,
    seasons: addPledge(list.seasons, input),
  })),
  onWrite(withdrawPledgeWrite, (list: PledgeSeasonList, input) => ({
    ...list,
    seasons: withdrawPledge(list.seasons, input),
  })),
];

export function usePledgeSeasons(
  businessId: string,
): UseQueryResult<PledgeSeasonList> {
  return useOptimisticQuery(
    {
      queryKey: pledgeKeys.list(businessId),
      queryFn: ({signal}) =>
        api.get('/api/v1/businesses/{business_id}/contest-pledges', {
          path: {business_id: businessId},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    pledgeUpdates,
  );
}

export const useCreatePledge = () => useQueuedWrite(createPledgeWrite);
export const useWithdrawPledge = () => useQueuedWrite(withdrawPledgeWrite);
