import type {Review, ReviewOverview} from './reviews';
import {buildSavedReview, replaceOwnReview} from './reviewUpdates';

const SAVED_AT = '2027-05-10T12:00:00Z';

function buildReview(stars: number, previous: Review | null = null): Review {
  return buildSavedReview(previous, {stars, text: '', photos: []}, SAVED_AT);
}

function buildOverview(ownReview: Review | null): ReviewOverview {
  return {
    target_name: 'Lale',
    can_review: true,
    star_counts: [0, 1, 0, 0, 3],
    own_review: ownReview,
    latest_reviews: [],
  };
}

test('an edit moves the rating to its new star', () => {
  const overview = replaceOwnReview(
    buildOverview(buildReview(2)),
    buildReview(5),
  );

  expect(overview.star_counts).toEqual([0, 0, 0, 0, 4]);
});

test('applying a save twice counts it once', () => {
  const review = buildReview(4);
  const overview = replaceOwnReview(buildOverview(null), review);

  expect(replaceOwnReview(overview, review)).toEqual(overview);
});

test('an edit of a removed review stays out of the rating', () => {
  const removedReview: Review = {...buildReview(1), status: 'removed'};

  const overview = replaceOwnReview(
    buildOverview(removedReview),
    buildReview(3, removedReview),
  );

  expect(overview.star_counts).toEqual([0, 1, 0, 0, 3]);
});
