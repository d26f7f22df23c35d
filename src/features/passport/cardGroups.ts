import type {PassportCard} from '../../api/passport';

interface CardGroups {
  /** Shown with their stamps. */
  tileCards: PassportCard[];
  /** Full cards, shown as one-line rewards above the tiles. */
  rowCards: PassportCard[];
}

/**
 * Puts each of `cards`, most recently stamped first, in one group. The first stays
 * a tile when it is full, so that the stamp which fills it animates into view.
 */
export function groupCards(cards: PassportCard[]): CardGroups {
  const rowCards = cards.slice(1).filter(card => card.status === 'full');
  return {rowCards, tileCards: cards.filter(card => !rowCards.includes(card))};
}
