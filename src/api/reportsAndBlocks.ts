import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {defineWrite, onWrite, useQueuedWrite} from './queuedWrites';
import {reviewKeys} from './reviewKeys';
import type {Review} from './reviews';
import {useCursorQuery} from './useCursorQuery';

export type ReviewAuthor = Schemas['ReviewAuthor'];
export type ReviewReportReason = Schemas['ReviewReportReason'];

interface ReportInput {
  reviewId: string;
  reason: ReviewReportReason;
}

interface SetBlockInput {
  member: ReviewAuthor;
  isBlocked: boolean;
}

export const reportReviewWrite = defineWrite(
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

export const setBlockWrite = defineWrite(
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

export function omitReported(
  reviews: Review[],
  {reviewId}: ReportInput,
): Review[] {
  return reviews.filter(review => review.id !== reviewId);
}

export function omitBlocked(reviews: Review[], input: SetBlockInput): Review[] {
  return input.isBlocked
    ? reviews.filter(review => review.author.id !== input.member.id)
    : reviews;
}

export const reportedReviewUpdate = onWrite(reportReviewWrite, omitReported);

const blockedMemberUpdates = [
  onWrite(setBlockWrite, (members: ReviewAuthor[], {member, isBlocked}) => {
    const others = members.filter(other => other.id !== member.id);
    return isBlocked ? [member, ...others] : others;
  }),
];

export function getAuthorName(author: ReviewAuthor): string {
  return author.name || i18n.t('reviews:unnamedAuthor');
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

export const useReportReview = () => useQueuedWrite(reportReviewWrite);
export const useSetBlock = () => useQueuedWrite(setBlockWrite);
