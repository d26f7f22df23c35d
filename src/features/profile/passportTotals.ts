import type {Passport} from '../../api/passport';

/** Counts the cards in the passport, the stamps on them and the rewards not yet collected. */
export function countPassportTotals({
  cards,
  vouchers,
  pendingRedemptions = [],
}: Passport) {
  const fullCardCount = cards.filter(card => card.status === 'full').length;
  return {
    stamps: cards.reduce((sum, card) => sum + card.stamp_count, 0),
    cards: cards.length,
    rewards: fullCardCount + pendingRedemptions.length + vouchers.length,
  };
}
