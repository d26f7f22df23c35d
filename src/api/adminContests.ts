import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {i18n} from '../i18n/i18n';
import {getServerNow} from '../services/serverClock';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {contestKeys} from './contest';
import {addPledge, type PledgeInput, withdrawPledge} from './contestPledges';
import {feedKeys} from './feed';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';

export type AdminSeason = Schemas['AdminSeason'];
export type Question = Schemas['Question'];

type SeasonIdentity = Pick<AdminSeason, 'id' | 'title'>;
type SeasonContent = SeasonIdentity &
  Pick<
    AdminSeason,
    'description' | 'rules' | 'starts_at' | 'ends_at' | 'questions'
  >;

const adminContestKeys = {
  all: ['adminContests'] as const,
  seasons: ['adminContests', 'seasons'] as const,
  answers: (seasonId: string) =>
    ['adminContests', 'answers', seasonId] as const,
};

function buildWriteDetails(seasonId: string, description: string) {
  return {
    description,
    resourceKey: `contestSeason:${seasonId}`,
    invalidates: [adminContestKeys.all, contestKeys.all, feedKeys.all],
  };
}

function pickContent({
  title,
  description,
  rules,
  starts_at,
  ends_at,
  questions,
}: SeasonContent) {
  return {title, description, rules, starts_at, ends_at, questions};
}

const createSeasonWrite = defineWrite(
  'adminContests.create',
  (season: SeasonContent) => ({
    ...buildWriteDetails(
      season.id,
      i18n.t('adminContests:writes.save', {title: season.title}),
    ),
    request: buildRequest('post', '/api/v1/admin/contest-seasons', {
      body: {id: season.id, ...pickContent(season)},
    }),
  }),
);

const updateSeasonWrite = defineWrite(
  'adminContests.update',
  (season: SeasonContent & {version: number}) => ({
    ...buildWriteDetails(
      season.id,
      i18n.t('adminContests:writes.save', {title: season.title}),
    ),
    request: buildRequest('put', '/api/v1/admin/contest-seasons/{season_id}', {
      path: {season_id: season.id},
      body: {...pickContent(season), base_version: season.version},
    }),
  }),
);

const publishSeasonWrite = defineWrite(
  'adminContests.publish',
  ({id, title}: SeasonIdentity) => ({
    ...buildWriteDetails(id, i18n.t('adminContests:writes.publish', {title})),
    request: buildRequest(
      'post',
      '/api/v1/admin/contest-seasons/{season_id}/publish',
      {path: {season_id: id}},
    ),
  }),
);

const endSeasonWrite = defineWrite(
  'adminContests.end',
  ({id, title}: SeasonIdentity) => ({
    ...buildWriteDetails(id, i18n.t('adminContests:writes.end', {title})),
    request: buildRequest(
      'post',
      '/api/v1/admin/contest-seasons/{season_id}/end',
      {path: {season_id: id}},
    ),
  }),
);

const deleteSeasonWrite = defineWrite(
  'adminContests.delete',
  ({id, title}: SeasonIdentity) => ({
    ...buildWriteDetails(id, i18n.t('adminContests:writes.delete', {title})),
    request: buildRequest(
      'delete',
      '/api/v1/admin/contest-seasons/{season_id}',
      {path: {season_id: id}},
    ),
  }),
);

const addRewardWrite = defineWrite(
  'adminContests.addReward',
  ({id, seasonId, reward, venue}: PledgeInput) => ({
    ...buildWriteDetails(
      seasonId,
      i18n.t('contestPledges:writes.create', {reward}),
    ),
    request: buildRequest('post', '/api/v1/admin/contest-pledges', {
      body: {id, season_id: seasonId, business_id: venue.id, reward},
    }),
  }),
);

const removeRewardWrite = defineWrite(
  'adminContests.removeReward',
  ({id, seasonId, reward}: PledgeInput) => ({
    ...buildWriteDetails(
      seasonId,
      i18n.t('contestPledges:writes.withdraw', {reward}),
    ),
    request: buildRequest(
      'delete',
      '/api/v1/admin/contest-pledges/{pledge_id}',
      {path: {pledge_id: id}},
    ),
  }),
);

function changeSeason(
  seasons: AdminSeason[],
  id: string,
  getChanges: (season: AdminSeason) => Partial<AdminSeason>,
): AdminSeason[] {
  return seasons.map(season =>
    season.id === id ? {...season, ...getChanges(season)} : season,
  );
}

const seasonUpdates = [
  onWrite(createSeasonWrite, (seasons: AdminSeason[], content) => {
    const draft: AdminSeason = {
      ...content,
      phase: 'draft',
      version: 1,
      pledges: [],
      entry_count: 0,
      winner_count: 0,
    };
    return seasons.some(({id}) => id === draft.id)
      ? seasons
      : [draft, ...seasons];
  }),
  onWrite(updateSeasonWrite, (seasons: AdminSeason[], content) =>
    changeSeason(seasons, content.id, () => pickContent(content)),
  ),
  onWrite(publishSeasonWrite, (seasons: AdminSeason[], {id}) =>
    changeSeason(seasons, id, season => ({
      phase: new Date(season.starts_at) > getServerNow() ? 'scheduled' : 'live',
    })),
  ),
  onWrite(endSeasonWrite, (seasons: AdminSeason[], {id}) =>
    changeSeason(seasons, id, () => ({phase: 'ended'})),
  ),
  onWrite(deleteSeasonWrite, (seasons: AdminSeason[], {id}) =>
    seasons.filter(season => season.id !== id),
  ),
  onWrite(addRewardWrite, addPledge<AdminSeason>),
  onWrite(removeRewardWrite, withdrawPledge<AdminSeason>),
];

export function useAdminSeasons(): UseQueryResult<AdminSeason[]> {
  return useOptimisticQuery(
    {
      queryKey: adminContestKeys.seasons,
      queryFn: async ({signal}) =>
        (await api.get('/api/v1/admin/contest-seasons', {signal})).seasons,
      enabled: useIsMember(),
      staleTime: 0,
    },
    seasonUpdates,
  );
}

/** For each question, how many entries chose each option. */
export function useAnswerCounts(season: AdminSeason): number[][] | undefined {
  return useQuery({
    queryKey: adminContestKeys.answers(season.id),
    queryFn: ({signal}) =>
      api.get('/api/v1/admin/contest-seasons/{season_id}/answers', {
        path: {season_id: season.id},
        signal,
      }),
    enabled: season.entry_count > 0,
    staleTime: 0,
  }).data?.answer_counts;
}

export const useCreateSeason = () => useQueuedWrite(createSeasonWrite);
export const useUpdateSeason = () => useQueuedWrite(updateSeasonWrite);
export const usePublishSeason = () => useQueuedWrite(publishSeasonWrite);
export const useEndSeason = () => useQueuedWrite(endSeasonWrite);
export const useDeleteSeason = () => useQueuedWrite(deleteSeasonWrite);
export const useAddSeasonReward = () => useQueuedWrite(addRewardWrite);
export const useRemoveSeasonReward = () => useQueuedWrite(removeRewardWrite);
