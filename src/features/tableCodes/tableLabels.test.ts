import {buildNumberedLabels, isLabelTaken} from './tableLabels';

test('numbers new tables from 1', () => {
  expect(buildNumberedLabels('Masa ', 2, [])).toEqual(['Masa 1', 'Masa 2']);
});

test('skips the numbers that are taken', () => {
  expect(buildNumberedLabels('Masa', 2, ['MASA 1', 'Masa 3'])).toEqual([
    'Masa 2',
    'Masa 4',
  ]);
});

test('compares labels in Turkish lowercase', () => {
  expect(isLabelTaken('ÇATI İKİ', ['Çatı iki'])).toBe(true);
});
