import {useQuery, useQueryClient} from '@tanstack/react-query';

import {i18n} from '../i18n/i18n';
import {api, buildRequest, type Schemas} from './client';
import {defineWrite, useQueuedWrite} from './queuedWrites';

export type StoryGroup = Schemas['StoryGroup'];
export type Story = Schemas['StorySummary'];
export type StoryReportReason = Schemas['StoryReportReason'];

interface ReportStoryInput {
  storyId: string;
  venueName: string;
  reason: StoryReportReason;
}

export const storyKeys = {
  all: ['stories'] as const,
  groups: (venueIds: readonly string[]) => ['stories', venueIds] as const,
};

const reportStoryWrite = defineWrite(
  'stories.report',
  ({storyId, venueName, reason}: ReportStoryInput) => ({
    request: buildRequest('post', '/api/v1/stories/{story_id}/reports', {
      path: {story_id: storyId},
      body: {reason},
    }),
    description: i18n.t('stories:writes.report', {name: venueName}),
    resourceKey: `storyReport:${storyId}`,
    invalidates: [],
  }),
);

export function useStoryGroups(venueIds: string[]) {
  return useQuery({
    queryKey: storyKeys.groups(venueIds),
    queryFn: async ({signal}) =>
      (await api.get('/api/v1/stories', {query: {venue_id: venueIds}, signal}))
        .results,
    // The ring can be older than a suspension or an editor's removal.
    staleTime: 0,
    meta: {persistence: 'never'},
  });
}

/** Returns a function that caches `groups`, so that the viewer opens them without waiting for a request. */
export function useCacheStoryGroups() {
  const queryClient = useQueryClient();
  return (groups: StoryGroup[]) =>
    queryClient.setQueryData(
      storyKeys.groups(groups.map(group => group.venue.id)),
      groups,
    );
}

export function useReportStory() {
  return useQueuedWrite(reportStoryWrite);
}
