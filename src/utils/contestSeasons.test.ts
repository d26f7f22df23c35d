import {getTimeLeft} from './contestSeasons';

test.each([
  ['2027-05-08T11:00:00Z', {unit: 'days', count: 2}],
  ['2027-05-09T12:30:00Z', {unit: 'hours', count: 23}],
  ['2027-05-10T11:59:59Z', {unit: 'minutes', count: 1}],
  ['2027-05-10T12:00:01Z', null],
])('at %s the time left is %o', (now, expectedTimeLeft) => {
  expect(getTimeLeft('2027-05-10T12:00:00Z', new Date(now))).toEqual(
    expectedTimeLeft,
  );
});
