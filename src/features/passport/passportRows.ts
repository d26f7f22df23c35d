import type {Passport, PassportCard, Voucher} from '../../api/passport';
import {groupCards} from './cardGroups';

export type RewardRowData =
  | {kind: 'fullCard' | 'pendingRedemption'; item: PassportCard}
  | {kind: 'voucher'; item: Voucher};

type PassportRow = RewardRowData | {kind: 'tile'; item: PassportCard};

/** Lists the rewards of `passport`, then the cards that are shown with their stamps. */
export function buildPassportRows({
  cards,
  vouchers,
  pendingRedemptions = [],
}: Passport): PassportRow[] {
  const {tileCards, rowCards} = groupCards(cards);
  return [
    ...rowCards.map(item => ({kind: 'fullCard', item}) as const),
    ...pendingRedemptions.map(
      item => ({kind: 'pendingRedemption', item}) as const,
    ),
    ...vouchers.map(item => ({kind: 'voucher', item}) as const),
    ...tileCards.map(item => ({kind: 'tile', item}) as const),
  ];
}
