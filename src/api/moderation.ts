import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {adminConsoleKeys} from './adminConsole';
import {api, buildRequest, type Schemas} from './client';
import {feedKeys} from './feed';
import {omitById} from './listUpdates';
import {defineWrite, onWrite, useQueuedWrite} from './queuedWrites';
import {reviewKeys} from './reviewKeys';
import {storyKeys} from './stories';
import {useCursorQuery} from './useCursorQuery';

export type ReportedReview = Schemas['ReportedReview'];
export type ReportedStory = Schemas['ReportedStory'];

export interface ModerationDecision {
  decision: 'keep' | 'remove';
  note: string;
}

interface DecisionInput extends ModerationDecision {
  id: string;
  /** The venue or place that the content belongs to. */
  name: string;
}

const moderationKeys = {
  reviews: ['moderation', 'reviews'] as const,
  stories: ['moderation', 'stories'] as const,
};

export const decideReviewWrite = defineWrite(
  'moderation.decideReview',
  ({id, name, version, decision, note}: DecisionInput & {version: number}) => ({
    request: buildRequest(
      'post',
      '/api/v1/admin/reviews/{review_id}/decision',
      {
        path: {review_id: id},
        body: {base_version: version, decision, note},
      },
    ),
    description: i18n.t(`moderation:writes.review.${decision}`, {name}),
    resourceKey: `reviewDecision:${id}:${version}`,
    invalidates: [
      moderationKeys.reviews,
      adminConsoleKeys.summary,
      reviewKeys.all,
    ],
  }),
);

export const decideStoryWrite = defineWrite(
  'moderation.decideStory',
  ({id, name, decision, note}: DecisionInput) => ({
    request: buildRequest('post', '/api/v1/admin/stories/{story_id}/decision', {
      path: {story_id: id},
      body: {decision, note},
    }),
    description: i18n.t(`moderation:writes.story.${decision}`, {name}),
    resourceKey: `storyDecision:${id}`,
    invalidates: [
      moderationKeys.stories,
      adminConsoleKeys.summary,
      storyKeys.all,
      feedKeys.all,
    ],
  }),
);

const reviewUpdates = [
  onWrite(decideReviewWrite, (reviews: ReportedReview[], {id}) =>
    omitById(reviews, id),
  ),
];
const storyUpdates = [
  onWrite(decideStoryWrite, (stories: ReportedStory[], {id}) =>
    omitById(stories, id),
  ),
];

export function useReportedReviews() {
  return useCursorQuery(
    {
      queryKey: moderationKeys.reviews,
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/admin/reported-reviews', {query: {cursor}, signal}),
      enabled: useIsMember(),
      staleTime: 0,
    },
    reviewUpdates,
  );
}

export function useReportedStories() {
  return useCursorQuery(
    {
      queryKey: moderationKeys.stories,
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/admin/reported-stories', {query: {cursor}, signal}),
      enabled: useIsMember(),
      staleTime: 0,
    },
    storyUpdates,
  );
}

export const useDecideReview = () => useQueuedWrite(decideReviewWrite);
export const useDecideStory = () => useQueuedWrite(decideStoryWrite);
