import {getNextFreeStart} from './publishRequirements';

const now = new Date('2027-05-10T12:00:00Z');
const endsAt = '2027-05-20T20:59:00Z';

test('a new season starts when the live one ends', () => {
  expect(getNextFreeStart([{phase: 'live', ends_at: endsAt}], now)).toEqual(
    new Date(endsAt),
  );
});

test('a draft does not postpone a new season', () => {
  expect(getNextFreeStart([{phase: 'draft', ends_at: endsAt}], now)).toEqual(
    now,
  );
});
