import {i18n} from './i18n';
import {formatRelativeDay, formatTimeAgo} from './relativeDates';

const reference = {
  now: new Date('2027-05-10T21:30:00Z'),
  timeZone: 'Europe/Istanbul',
};

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  ['2027-05-10', 'Yesterday'],
  ['2027-05-11', 'Today'],
  ['2027-05-11T21:00:00Z', 'Tomorrow'],
  ['2027-05-13', 'Thu 13 May'],
])('formatRelativeDay(%p) is %p in the city', (value, expected) => {
  expect(formatRelativeDay(value, reference)).toBe(expected);
});

test.each([
  ['2027-05-10T21:31:00Z', 'Just now'],
  ['2027-05-10T21:25:00Z', '5 min ago'],
  ['2027-05-10T18:00:00Z', '3 h ago'],
  ['2027-05-09T21:15:00Z', '1 day ago'],
  ['2027-05-01T12:00:00Z', '1 May 2027'],
])('formatTimeAgo(%p) is %p', (instant, expected) => {
  expect(formatTimeAgo(instant, reference)).toBe(expected);
});
