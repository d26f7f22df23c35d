import {i18n} from '../i18n/i18n';
import {useAppSelector} from '../store/hooks';
import {useIsMember} from '../store/sessionSlice';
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
  buildSavedReview,
  replaceOwnReview,
  type ReviewContent,
} from './reviewUpdates';
import type {FormPhoto} from './uploads';
import {useCursorQuery} from './useCursorQuery';
import {venueKeys} from './venues';

export type Review = Schemas['ReviewDetail'];
export type ReviewAuthor = Schemas['ReviewAuthor'];
export type ReviewOverview = Schemas['ReviewOverview'];
export type ReviewReportReason = Schemas['ReviewReportReason'];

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

interface ReportInput {
  reviewId: string;
  reason: ReviewReportReason;
}

interface SetBlockInput {
  member: ReviewAuthor;
  isBlocked: boolean;
}

export const MAX_REVIEW_LENGTH = 1000;

export const reviewKeys = {
  all: ['reviews'] as const,
  overview: ({targetType, targetId}: ReviewTarget) =>
    ['reviews', targetType, targetId, 'overview'] as const,
  list: ({targetType, targetId}: ReviewTarget, stars?: number) =>
    ['reviews', targetType, targetId, 'list', {stars}] as const,
  blockedMembers: ['blockedMembers'] as const,
};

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

const reportReviewWrite = defineWrite(
  'reviews.report',
  ({reviewId, reason}: ReportInput) => ({
    request: buildRequest('post', '/api/v1/reviews/{review_id}/reports', {
      path: {review_id: reviewId},
      body: {reason},
    }),
    description: i18n.t('reviews:writes.report'),
    resourceKey: `reviewReport:${reviewId}`,
    invalidates: [reviewKeys.all],
  }),
);

const setBlockWrite = defineWrite(
  'reviews.setBlock',
  ({member, isBlocked}: SetBlockInput) => ({
    request: buildRequest(
      isBlocked ? 'put' : 'delete',
      '/api/v1/me/blocks/{member_id}',
      {path: {member_id: member.id}},
    ),
    description: i18n.t(`reviews:writes.${isBlocked ? 'block' : 'unblock'}`, {
      name: getAuthorName(member),
    }),
    resourceKey: `block:${member.id}`,
    invalidates: [reviewKeys.all, reviewKeys.blockedMembers],
  }),
);

function omitReported(reviews: Review[], {reviewId}: ReportInput): Review[] {
  return reviews.filter(review => review.id !== reviewId);
}

function omitBlocked(reviews: Review[], input: SetBlockInput): Review[] {
  return input.isBlocked
    ? reviews.filter(review => review.author.id !== input.member.id)
    : reviews;
}

export const reportedReviewUpdate = onWrite(reportReviewWrite, omitReported);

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

const blockedMemberUpdates = [
  onWrite(setBlockWrite, (members: ReviewAuthor[], {member, isBlocked}) => {
    const others = members.filter(other => other.id !== member.id);
    return isBlocked ? [member, ...others] : others;
  }),
];

export function getAuthorName(author: ReviewAuthor): string {
  return author.name || i18n.t('reviews:unnamedAuthor');
}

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

export function useBlockedMembers() {
  return useCursorQuery(
    {
      queryKey: reviewKeys.blockedMembers,
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/me/blocks', {query: {cursor}, signal}),
      enabled: useIsMember(),
    },
    blockedMemberUpdates,
  );
}

export const useDeleteReview = () => useQueuedWrite(deleteReviewWrite);
export const useReportReview = () => useQueuedWrite(reportReviewWrite);
export const useSetBlock = () => useQueuedWrite(setBlockWrite);
