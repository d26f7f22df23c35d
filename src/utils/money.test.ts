import {formatAmount, formatPrice, parsePrice} from './money';

describe('parsePrice', () => {
  test.each([
    ['19.99', 1999],
    ['2,4', 240],
    ['550.00', 55000],
    ['1.250', 125000],
    ['1,250', 125000],
    ['1.250,50', 125050],
    ['1,250.50', 125050],
    ['1 250,50', 125050],
    ['1.250.000', 125000000],
    ['0', 0],
    ['55,', 5500],
    [' ₺55 ', 5500],
    ['55 TL', 5500],
  ])('parses %p as %p kuruş', (text, expectedKurus) => {
    expect(parsePrice(text)).toBe(expectedKurus);
  });

  test.each([
    '',
    'abc',
    '-5',
    '1e3',
    '0,125',
    '12,3456',
    '1.250.50',
    '1,2,3',
    '1234567890',
  ])('rejects %p', text => {
    expect(parsePrice(text)).toBeNull();
  });

  test.each(['tr', 'en'] as const)(
    'parses the output of formatAmount in %s',
    language => {
      expect(parsePrice(formatAmount(123456705, language))).toBe(123456705);
    },
  );
});

describe('formatPrice', () => {
  test.each([
    [3 * 1999, 'tr', '₺59,97'],
    [3 * 1999, 'en', '₺59.97'],
    [11000, 'tr', '₺110'],
    [125050, 'tr', '₺1.250,50'],
    [125050, 'en', '₺1,250.50'],
    [-4000, 'tr', '−₺40'],
  ] as const)('formats %p kuruş in %s as %s', (kurus, language, expected) => {
    expect(formatPrice(kurus, language)).toBe(expected);
  });
});
