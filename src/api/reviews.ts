import {i18n} from '../i18n/i18n';
import {useAppSelector} from '../store/hooks';
import {api, buildRequest, type Schemas} from './client';
import {feedKeys} from './feed';
import {placeKeys} from './places';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';
import {
  omitBlocked,
  omitReported,
  reportedReviewUpdate,
  reportReviewWrite,
  setBlockWrite,
} from './reportsAndBlocks';
import {reviewKeys} from './reviewKeys';
import {
  buildSavedReview,
  replaceOwnReview,
  type ReviewContent,
} from './reviewUpdates';
import type {FormPhoto} from './uploads';
import {useCursorQuery} from './useCursorQuery';
import {venueKeys} from './venues';

export type Review = Schemas['ReviewDetail'];
export type ReviewOverview = Schemas['ReviewOverview'];

export interface ReviewTarget {
  targetType: 'venue' | 'place';
  targetId: string;
}

interface OwnReviewInput {
  target: ReviewTarget;
  targetName: string;
}

interface SaveReviewInput extends OwnReviewInput {
  content: ReviewContent & {photos: FormPhoto[]};
  savedAt: string;
}

export const MAX_REVIEW_LENGTH = 1000;

function buildTargetPath({targetType, targetId}: ReviewTarget) {
  return {target_type: targetType, target_id: targetId};
}

function getResourceKey({targetType, targetId}: ReviewTarget): string {
  return `review:${targetType}:${targetId}`;
}

/** The queries that show the rating of `target`. */
function getRatingKeys(target: ReviewTarget) {
  const detailKeys = target.targetType === 'venue' ? venueKeys : placeKeys;
  return [
    reviewKeys.overview(target),
    detailKeys.detail(target.targetId),
    feedKeys.all,
  ];
}

export const saveReviewWrite = defineWrite(
  'reviews.save',
  ({target, targetName, content: {stars, text, photos}}: SaveReviewInput) => ({
    request: buildRequest(
      'post',
      '/api/v1/me/reviews/{target_type}/{target_id}',
      {
        path: buildTargetPath(target),
        body: {stars, text, photo_ids: photos.map(photo => photo.id)},
      },
    ),
    description: i18n.t('reviews:writes.save', {name: targetName}),
    resourceKey: getResourceKey(target),
    invalidates: getRatingKeys(target),
    photos,
  }),
);

const deleteReviewWrite = defineWrite(
  'reviews.delete',
  ({target, targetName}: OwnReviewInput) => ({
    request: buildRequest(
      'delete',
      '/api/v1/me/reviews/{target_type}/{target_id}',
      {path: buildTargetPath(target)},
    ),
    description: i18n.t('reviews:writes.delete', {name: targetName}),
    resourceKey: getResourceKey(target),
    invalidates: getRatingKeys(target),
  }),
);

const listUpdates = [reportedReviewUpdate, onWrite(setBlockWrite, omitBlocked)];

const overviewUpdates = [
  onWrite(saveReviewWrite, (overview: ReviewOverview, {content, savedAt}) =>
    replaceOwnReview(
      overview,
      buildSavedReview(overview.own_review, content, savedAt),
    ),
  ),
  onWrite(deleteReviewWrite, (overview: ReviewOverview) =>
    replaceOwnReview(overview, null),
  ),
  onWrite(reportReviewWrite, (overview: ReviewOverview, input) => ({
    ...overview,
    latest_reviews: omitReported(overview.latest_reviews, input),
  })),
  onWrite(setBlockWrite, (overview: ReviewOverview, input) => ({
    ...overview,
    latest_reviews: omitBlocked(overview.latest_reviews, input),
  })),
];

export function useReviewOverview(target: ReviewTarget) {
  return useOptimisticQuery(
    {
      queryKey: reviewKeys.overview(target),
      queryFn: ({signal}) =>
        api.get('/api/v1/review-targets/{target_type}/{target_id}', {
          path: buildTargetPath(target),
          signal,
        }),
      // A reply or an editor's decision links here from a notification.
      staleTime: 0,
    },
    overviewUpdates,
  );
}

/** The reviews of `target` by other members, newest first. */
export function useReviews(target: ReviewTarget, stars?: number) {
  return useCursorQuery(
    {
      queryKey: reviewKeys.list(target, stars),
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/review-targets/{target_type}/{target_id}/reviews', {
          path: buildTargetPath(target),
          query: {stars, cursor},
          signal,
        }),
    },
    listUpdates,
  );
}

/** The queue status of the viewer's latest write to their review of `target`. */
export function useOwnReviewWriteStatus(target: ReviewTarget) {
  const resourceKey = getResourceKey(target);
  return useAppSelector(state => {
    const statuses = state.writeQueue.writes
      .filter(write => write.resourceKey === resourceKey)
      .map(write => write.status);
    return statuses.includes('failed') ? 'failed' : statuses.pop();
  });
}

export const useDeleteReview = () => useQueuedWrite(deleteReviewWrite);
