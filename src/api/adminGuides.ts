import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {feedKeys} from './feed';
import {guideKeys} from './guides';
import {omitById, upsertById} from './listUpdates';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  usePendingInputs,
  useQueuedWrite,
} from './queuedWrites';
import {useCursorQuery} from './useCursorQuery';

export type ManagedGuide = Schemas['ManagedGuide'];
export type ManagedGuideSummary = Schemas['ManagedGuideSummary'];

const adminGuideKeys = {
  all: ['adminGuides'] as const,
  list: ['adminGuides', 'list'] as const,
  detail: (guideId: string) => ['adminGuides', 'detail', guideId] as const,
};

function buildWriteScope(guideId: string) {
  return {
    resourceKey: `guide:${guideId}`,
    invalidates: [adminGuideKeys.all, guideKeys.all, feedKeys.all],
  };
}

export function buildGuideBody(guide: ManagedGuide) {
  return {
    kind: guide.kind,
    title: guide.title,
    subtitle: guide.subtitle,
    body: guide.body,
    cover_id: guide.cover?.id ?? null,
    is_published: guide.is_published,
    items: guide.items.map(({target_type, target_id, note}) => ({
      target_type,
      target_id,
      note,
    })),
  };
}

export const saveGuideWrite = defineWrite(
  'guides.save',
  ({guide, isNew}: {guide: ManagedGuide; isNew: boolean}) => ({
    ...buildWriteScope(guide.id),
    request: isNew
      ? buildRequest('post', '/api/v1/admin/guides', {
          body: {...buildGuideBody(guide), id: guide.id},
        })
      : buildRequest('put', '/api/v1/admin/guides/{guide_id}', {
          path: {guide_id: guide.id},
          body: {...buildGuideBody(guide), base_version: guide.version},
        }),
    description: i18n.t('adminGuides:writes.save', {title: guide.title}),
    photos: guide.cover ? [guide.cover] : [],
  }),
);

const deleteGuideWrite = defineWrite(
  'guides.delete',
  ({id, title}: {id: string; title: string}) => ({
    ...buildWriteScope(id),
    request: buildRequest('delete', '/api/v1/admin/guides/{guide_id}', {
      path: {guide_id: id},
    }),
    description: i18n.t('adminGuides:writes.delete', {title}),
  }),
);

const listUpdates = [
  onWrite(saveGuideWrite, (guides: ManagedGuideSummary[], {guide}) =>
    upsertById(guides, guide),
  ),
  onWrite(deleteGuideWrite, (guides: ManagedGuideSummary[], {id}) =>
    omitById(guides, id),
  ),
];

const detailUpdates = [
  onWrite(saveGuideWrite, (savedGuide: ManagedGuide, {guide}) =>
    guide.id === savedGuide.id ? guide : savedGuide,
  ),
];

export function useAdminGuides() {
  return useCursorQuery(
    {
      queryKey: adminGuideKeys.list,
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/admin/guides', {query: {cursor}, signal}),
      enabled: useIsMember(),
      staleTime: 0,
    },
    listUpdates,
  );
}

/** A guide as its editor last saved it, also when the server has yet to receive it. */
export function useAdminGuide(guideId: string) {
  const query = useOptimisticQuery(
    {
      queryKey: adminGuideKeys.detail(guideId),
      queryFn: ({signal}) =>
        api.get('/api/v1/admin/guides/{guide_id}', {
          path: {guide_id: guideId},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    detailUpdates,
  );
  const pendingInput = usePendingInputs(saveGuideWrite)
    .filter(({guide}) => guide.id === guideId)
    .pop();
  return {...query, data: query.data ?? pendingInput?.guide};
}

export const useDeleteGuide = () => useQueuedWrite(deleteGuideWrite);
