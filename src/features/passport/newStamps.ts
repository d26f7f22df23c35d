import type {PassportCard} from '../../api/passport';

/** A stamp that is older when it first reaches the phone is not announced. */
const MAX_STAMP_AGE_MS = 30_000;

/** Identifies a card's latest stamp, whether it arrived by socket or by polling. */
export function getStampKey(card: PassportCard): string {
  return `${card.id}:${card.last_stamped_at}`;
}

export function isRecentlyStamped(card: PassportCard, now: Date): boolean {
  return (
    card.last_stamped_at !== null &&
    now.getTime() - Date.parse(card.last_stamped_at) < MAX_STAMP_AGE_MS
  );
}

export function findNewlyStampedCards(
  cards: readonly PassportCard[],
  seenStampKeys: ReadonlySet<string>,
  now: Date,
): PassportCard[] {
  return cards.filter(
    card =>
      isRecentlyStamped(card, now) && !seenStampKeys.has(getStampKey(card)),
  );
}
