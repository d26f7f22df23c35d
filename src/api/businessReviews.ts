import {useQuery} from '@tanstack/react-query';

import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest} from './client';
import {defineWrite, onWrite, useQueuedWrite} from './queuedWrites';
import {getAuthorName, reportedReviewUpdate} from './reportsAndBlocks';
import {reviewKeys} from './reviewKeys';
import type {Review} from './reviews';
import {useCursorQuery} from './useCursorQuery';

interface SetReplyInput {
  businessId: string;
  review: Review;
  /** Null deletes the reply. */
  reply: Review['reply'];
}

const businessReviewKeys = {
  summary: (businessId: string) =>
    ['reviews', 'console', businessId, 'summary'] as const,
  list: (businessId: string, isUnanswered: boolean) =>
    ['reviews', 'console', businessId, 'list', {isUnanswered}] as const,
};

const REPLY_ROUTE =
  '/api/v1/businesses/{business_id}/reviews/{review_id}/reply';

export const setReplyWrite = defineWrite(
  'businessReviews.setReply',
  ({businessId, review, reply}: SetReplyInput) => {
    const path = {business_id: businessId, review_id: review.id};
    return {
      request: reply
        ? buildRequest('put', REPLY_ROUTE, {path, body: {text: reply.text}})
        : buildRequest('delete', REPLY_ROUTE, {path}),
      description: i18n.t(
        `businessReviews:writes.${reply ? 'saveReply' : 'deleteReply'}`,
        {name: getAuthorName(review.author)},
      ),
      resourceKey: `reviewReply:${review.id}`,
      invalidates: [reviewKeys.all],
    };
  },
);

const listUpdates = [
  reportedReviewUpdate,
  onWrite(setReplyWrite, (reviews: Review[], {review: {id}, reply}) =>
    reviews.map(review => (review.id === id ? {...review, reply} : review)),
  ),
];

export function useBusinessReviewSummary(businessId: string) {
  return useQuery({
    queryKey: businessReviewKeys.summary(businessId),
    queryFn: ({signal}) =>
      api.get('/api/v1/businesses/{business_id}/review-summary', {
        path: {business_id: businessId},
        signal,
      }),
    enabled: useIsMember(),
    staleTime: 0,
  });
}

export function useBusinessReviews(businessId: string, isUnanswered: boolean) {
  return useCursorQuery(
    {
      queryKey: businessReviewKeys.list(businessId, isUnanswered),
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/businesses/{business_id}/reviews', {
          path: {business_id: businessId},
          query: {is_unanswered: isUnanswered, cursor},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    listUpdates,
  );
}

export const useSetReply = () => useQueuedWrite(setReplyWrite);
