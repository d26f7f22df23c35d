import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {feedKeys} from './feed';
import type {ListPeriod} from './listUpdates';
import {buildPeriodUpdates} from './periodUpdates';
import {defineWrite, useQueuedWrite} from './queuedWrites';
import {storyKeys} from './stories';
import type {FormPhoto} from './uploads';
import {useCursorQuery} from './useCursorQuery';
import {venueKeys} from './venues';

export type ManagedStory = Schemas['ManagedStory'];

interface StoryInput {
  businessId: string;
  story: ManagedStory;
}

const managedStoryKeys = {
  all: (businessId: string) => ['business', businessId, 'stories'] as const,
};

function buildWriteScope({businessId, story}: StoryInput) {
  return {
    resourceKey: `story:${story.id}`,
    invalidates: [
      managedStoryKeys.all(businessId),
      venueKeys.detail(businessId),
      storyKeys.all,
      feedKeys.all,
    ],
  };
}

export const saveStoryWrite = defineWrite(
  'stories.save',
  (input: StoryInput & {story: {photo: FormPhoto}; isNew: boolean}) => {
    const {id, version, caption, photo} = input.story;
    const path = {business_id: input.businessId};
    return {
      ...buildWriteScope(input),
      request: input.isNew
        ? buildRequest('post', '/api/v1/businesses/{business_id}/stories', {
            path,
            body: {id, caption, photo_id: photo.id},
          })
        : buildRequest(
            'put',
            '/api/v1/businesses/{business_id}/stories/{story_id}',
            {
              path: {...path, story_id: id},
              body: {caption, base_version: version},
            },
          ),
      description: i18n.t('storyManager:writes.save'),
      photos: input.isNew ? [photo] : [],
    };
  },
);

const endStoryWrite = defineWrite('stories.end', (input: StoryInput) => ({
  ...buildWriteScope(input),
  request: buildRequest(
    'post',
    '/api/v1/businesses/{business_id}/stories/{story_id}/end',
    {
      path: {business_id: input.businessId, story_id: input.story.id},
    },
  ),
  description: i18n.t('storyManager:writes.end'),
}));

const updatesByPeriod = buildPeriodUpdates({
  saveWrite: saveStoryWrite,
  getSavedItem: ({story}): ManagedStory => story,
  endWrite: endStoryWrite,
  getEndedItem: ({story}) => story,
});

export function useManagedStories(businessId: string, period: ListPeriod) {
  return useCursorQuery(
    {
      queryKey: [...managedStoryKeys.all(businessId), period],
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/businesses/{business_id}/stories', {
          path: {business_id: businessId},
          query: {period, cursor},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    updatesByPeriod[period],
  );
}

export const useEndStory = () => useQueuedWrite(endStoryWrite);
