import {
  addCalendarDays,
  countCalendarDays,
  formatDate,
  formatDayRange,
  getCityDate,
  getCityTime,
  toInstant,
} from './cityTime';

const ISTANBUL = 'Europe/Istanbul';

test('21:30 UTC is the next day in the city', () => {
  expect(getCityDate('2027-05-10T21:30:00Z', ISTANBUL)).toBe('2027-05-11');
});

test('the first hour of the day is 00', () => {
  expect(getCityTime('2027-05-10T21:30:00Z', ISTANBUL)).toBe('00:30');
});

test('a calendar date is not shifted by the time zone', () => {
  expect(getCityDate('2027-05-10', 'America/Los_Angeles')).toBe('2027-05-10');
});

test('toInstant reads the wall clock in the time zone', () => {
  expect(toInstant('2027-01-12', '01:30', ISTANBUL)).toBe(
    '2027-01-11T22:30:00.000Z',
  );
});

test('toInstant uses the old offset just before a daylight-saving change', () => {
  expect(toInstant('2027-03-28', '01:30', 'Europe/Berlin')).toBe(
    '2027-03-28T00:30:00.000Z',
  );
});

test('addCalendarDays crosses the end of a year', () => {
  expect(addCalendarDays('2026-12-29', 6)).toBe('2027-01-04');
});

test('countCalendarDays is negative for an earlier date', () => {
  expect(countCalendarDays('2027-03-01', '2027-02-27')).toBe(-2);
});

test.each([
  ['dayMonth', 'tr', '12 Oca'],
  ['weekdayDate', 'en', 'Tue 12 Jan'],
  ['weekdayDateLong', 'tr', '12 Ocak Salı'],
  ['monthYear', 'en', 'January 2027'],
] as const)('formatDate writes %s in %s as %p', (style, language, expected) => {
  expect(formatDate('2027-01-11T22:00:00Z', style, language, ISTANBUL)).toBe(
    expected,
  );
});

test.each([
  ['2027-01-11', '2027-01-11', '11 Ocak'],
  ['2027-01-11', '2027-01-17', '11–17 Ocak'],
  ['2027-01-25', '2027-02-07', '25 Oca – 7 Şub'],
])('the range from %s to %s reads "%s"', (firstDay, lastDay, expected) => {
  expect(formatDayRange(firstDay, lastDay, 'tr', 'Europe/Istanbul')).toBe(
    expected,
  );
});
