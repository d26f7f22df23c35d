import type {Schemas} from './client';

type Review = Schemas['ReviewDetail'];
type ReviewOverview = Schemas['ReviewOverview'];

export type ReviewContent = Pick<Review, 'stars' | 'text' | 'photos'>;

const RATED_STATUSES: Review['status'][] = ['visible', 'approved', 'hidden'];

/** The server's transitions: an edit never skips moderation. */
const STATUS_AFTER_EDIT = {
  visible: 'visible',
  approved: 'visible',
  hidden: 'hidden',
  removed: 'resubmitted',
  resubmitted: 'resubmitted',
  withdrawn: 'resubmitted',
} as const;

function countRating(review: Review | null, stars: number): number {
  return review?.stars === stars && RATED_STATUSES.includes(review.status)
    ? 1
    : 0;
}

/** Returns `overview` with `review` as the viewer's own, and the star counts to match. */
export function replaceOwnReview(
  overview: ReviewOverview,
  review: Review | null,
): ReviewOverview {
  return {
    ...overview,
    own_review: review,
    star_counts: overview.star_counts.map(
      (count, index) =>
        count -
        countRating(overview.own_review, index + 1) +
        countRating(review, index + 1),
    ),
  };
}

/** Returns the review that saving `content` over `previous` gives. */
export function buildSavedReview(
  previous: Review | null,
  content: ReviewContent,
  savedAt: string,
): Review {
  if (previous) {
    return {
      ...previous,
      ...content,
      status: STATUS_AFTER_EDIT[previous.status],
    };
  }
  return {
    ...content,
    id: 'unsent',
    author: {id: '', name: ''},
    status: 'visible',
    created_at: savedAt,
    is_edited: false,
    reply: null,
  };
}
