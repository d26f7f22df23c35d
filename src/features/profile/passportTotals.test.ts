import type {PassportCard, Voucher} from '../../api/passport';
import {countPassportTotals} from './passportTotals';

function buildCard(stampCount: number, status: PassportCard['status']) {
  return {stamp_count: stampCount, status} as PassportCard;
}

test('stamps are summed over the cards', () => {
  const cards = [buildCard(2, 'active'), buildCard(5, 'full')];

  expect(countPassportTotals({cards, vouchers: []})).toMatchObject({
    stamps: 7,
    cards: 2,
  });
});

test('rewards include full cards, queued redemptions and vouchers', () => {
  const totals = countPassportTotals({
    cards: [buildCard(2, 'active'), buildCard(5, 'full')],
    pendingRedemptions: [buildCard(5, 'full')],
    vouchers: [{} as Voucher],
  });

  expect(totals.rewards).toBe(3);
});
