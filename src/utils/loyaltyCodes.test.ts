import {
  buildQrValue,
  formatLoyaltyCode,
  parseQrValue,
  parseTypedCode,
} from './loyaltyCodes';

test.each([
  {kind: 'member', value: '7K2M9Q482913'},
  {kind: 'voucher', value: 'A1B2C3D4E5'},
] as const)('a $kind QR parses to its code', code => {
  expect(parseQrValue(buildQrValue(code))).toEqual(code);
});

test.each([
  'https://damga.test/t/DEM0CAFE',
  '7K2M9Q482913',
  'DAMGA:M:A1B2C3D4E5',
])('the QR %s is not a loyalty code', qrValue => {
  expect(parseQrValue(qrValue)).toBeNull();
});

test.each([
  [' 7k2 m9q-482 913 ', 'member'],
  ['a1b2c 3d4e5', 'voucher'],
  ['DEM0CAFE', undefined],
  ['ali@mail.com', undefined],
])('typed text "%s" has the kind %s', (text, expectedKind) => {
  expect(parseTypedCode(text)?.kind).toBe(expectedKind);
});

test('a member code is shown in groups of three', () => {
  expect(formatLoyaltyCode({kind: 'member', value: '7K2M9Q482913'})).toBe(
    '7K2 M9Q 482 913',
  );
});
