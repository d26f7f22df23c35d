import type {DeckCard} from '../../api/feed';
import {getTargetKey} from '../../api/targets';
import type {DeckDecision, DeckProgress} from '../../store/deckProgressSlice';

const DECK_SIZE = 10;

export function getCardKey({target}: DeckCard): string {
  return getTargetKey(target.type, target.summary.id);
}

/** Returns `stored` if it is today's and the reader's. A guest's progress passes to the member. */
export function getCurrentProgress(
  stored: DeckProgress,
  date: string,
  accountId: string | null,
): DeckProgress {
  const isSameReader =
    stored.accountId === null || stored.accountId === accountId;
  return stored.date === date && isSameReader
    ? {...stored, accountId}
    : {date, accountId, seenCards: [], decisions: []};
}

/** Returns the cards already seen, then the server's others, so a refetch keeps the position. */
export function mergeCards(
  {seenCards}: DeckProgress,
  serverCards: readonly DeckCard[],
): DeckCard[] {
  const seenKeys = new Set(seenCards.map(getCardKey));
  const unseenCards = serverCards.filter(
    card => !seenKeys.has(getCardKey(card)),
  );
  return [...seenCards, ...unseenCards].slice(0, DECK_SIZE);
}

export function addDecision(
  progress: DeckProgress,
  card: DeckCard,
  decision: DeckDecision,
): DeckProgress {
  const {seenCards, decisions} = progress;
  const isRepeated = decisions.length < seenCards.length;
  return {
    ...progress,
    seenCards: isRepeated ? seenCards : [...seenCards, card],
    decisions: [...decisions, decision],
  };
}

export function removeLastDecision(progress: DeckProgress): DeckProgress {
  return {...progress, decisions: progress.decisions.slice(0, -1)};
}
