import {formatNumber, formatPercent, parseInteger} from './numbers';

test.each([
  [1284, 'tr', 0, '1.284'],
  [1284, 'en', 0, '1,284'],
  [4.66, 'tr', 1, '4,7'],
  [-0.01, 'en', 1, '0.0'],
] as const)(
  'formatNumber(%p, %p, %p) is %p',
  (value, language, fractionDigits, expected) => {
    expect(formatNumber(value, language, fractionDigits)).toBe(expected);
  },
);

test.each([
  [18, 'tr', '+%18'],
  [18, 'en', '+18%'],
  [-6, 'tr', '−%6'],
  [0.2, 'en', '0%'],
] as const)(
  'formatPercent signs %p in %s as %p',
  (percent, language, expected) => {
    expect(formatPercent(percent, language, {isSigned: true})).toBe(expected);
  },
);

test.each([
  [' 12 ', 12],
  ['1.250', 1250],
  ['-5', -5],
  ['2,5', null],
  ['12a', null],
])('parseInteger(%p) is %p', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});
