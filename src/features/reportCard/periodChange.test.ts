import {getPercentChange} from './periodChange';

test.each([
  [118, 100, 18],
  [47, 50, -6],
  [0, 10, -100],
  [999, 1000, 0],
  [5, 0, null],
])(
  '%i after %i is a change of %p percent',
  (total, previousTotal, expected) => {
    expect(getPercentChange({total, previous_total: previousTotal})).toBe(
      expected,
    );
  },
);
