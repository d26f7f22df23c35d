import {getAdjacentPageStart, getPageRange} from './calendarRanges';

const TODAY = '2027-12-29';

test('this week is today and the next six days', () => {
  expect(getPageRange('week', '2028-01-04', TODAY)).toEqual({
    start_date: TODAY,
    end_date: '2028-01-04',
  });
});

test('a month range covers a leap February', () => {
  expect(getPageRange('month', '2028-02-10', TODAY)).toEqual({
    start_date: '2028-02-01',
    end_date: '2028-02-29',
  });
});

test.each([
  ['week', '2027-12-31', 'next', '2028-01-05'],
  ['week', '2028-01-07', 'previous', TODAY],
  ['month', '2027-12-31', 'next', '2028-01-01'],
  ['month', '2028-03-31', 'previous', '2028-02-01'],
] as const)(
  'the %s of %s has its %s page at %s',
  (view, date, direction, expectedDate) => {
    expect(getAdjacentPageStart(view, date, TODAY, direction)).toBe(
      expectedDate,
    );
  },
);
