import type {DeckCard} from '../../api/feed';
import {
  addDecision,
  getCurrentProgress,
  mergeCards,
  removeLastDecision,
} from './deckProgress';

const TODAY = '2027-05-10';
const NO_PROGRESS = {
  date: TODAY,
  accountId: 'deniz',
  seenCards: [],
  decisions: [],
};

const cards = Array.from(
  {length: 11},
  (_, index) =>
    ({target: {type: 'venue', summary: {id: `venue${index}`}}}) as DeckCard,
);
const progress = addDecision(NO_PROGRESS, cards[0]!, 'favourite');

test('a favourited card keeps its position after the server replaces it', () => {
  expect(mergeCards(progress, cards.slice(1))).toEqual(cards.slice(0, 10));
});

test('a skipped card is not repeated', () => {
  const skipped = addDecision(NO_PROGRESS, cards[0]!, 'skip');

  expect(mergeCards(skipped, cards.slice(0, 3))).toEqual(cards.slice(0, 3));
});

test('undo shows a card that the server no longer sends', () => {
  const undone = removeLastDecision(progress);

  expect(mergeCards(undone, cards.slice(1))[undone.decisions.length]).toBe(
    cards[0],
  );
});

test('deciding again after undo stores the card once', () => {
  const repeated = addDecision(removeLastDecision(progress), cards[0]!, 'skip');

  expect(repeated).toMatchObject({seenCards: [cards[0]], decisions: ['skip']});
});

test('progress resets on the next day', () => {
  expect(getCurrentProgress(progress, '2027-05-11', 'deniz').decisions).toEqual(
    [],
  );
});

test('progress is not shown to another account', () => {
  expect(getCurrentProgress(progress, TODAY, 'ece').seenCards).toEqual([]);
});

test("a guest's progress passes to the member who signs in", () => {
  const guestProgress = {...progress, accountId: null};

  expect(getCurrentProgress(guestProgress, TODAY, 'deniz')).toEqual(progress);
});
