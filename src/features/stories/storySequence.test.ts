import {
  findNextVenueIndex,
  findPreviousVenueIndex,
  findStartIndex,
  type Slide,
} from './storySequence';

const VIEW = {expiresAt: '2027-05-10T12:00:00Z', isReported: false};

/** The letter is the venue and the whole ID is the story. */
const slides = ['a1', 'a2', 'b1', 'b2', 'c1'].map(
  id => ({venue: {id: id[0]}, story: {id}}) as Slide,
);

test('a venue opens at its first unseen story', () => {
  expect(findStartIndex(slides, 'b', {b1: VIEW})).toBe(3);
});

test('a fully seen venue opens at its first story', () => {
  expect(findStartIndex(slides, 'b', {b1: VIEW, b2: VIEW})).toBe(2);
});

test.each([
  [0, 2],
  [4, 5],
])('the venue after slide %i starts at %i', (index, expectedIndex) => {
  expect(findNextVenueIndex(slides, index)).toBe(expectedIndex);
});

test.each([
  [4, 2],
  [3, 0],
  [1, 0],
])('the venue before slide %i starts at %i', (index, expectedIndex) => {
  expect(findPreviousVenueIndex(slides, index)).toBe(expectedIndex);
});
