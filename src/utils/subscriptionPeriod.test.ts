import {extendPaidUntil} from './subscriptionPeriod';

it('starts today for a business that has never paid', () => {
  expect(extendPaidUntil(null, '2027-01-31', 1)).toBe('2027-02-28');
});

it('keeps the remaining days of a running subscription', () => {
  expect(extendPaidUntil('2027-03-10', '2027-01-11', 12)).toBe('2028-03-10');
});

it('starts today after a subscription has lapsed', () => {
  expect(extendPaidUntil('2026-06-01', '2027-01-11', 3)).toBe('2027-04-11');
});
