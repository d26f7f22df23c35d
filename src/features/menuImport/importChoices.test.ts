import type {ImportField, ImportTable} from '../../api/menuImports';
import {
  assignField,
  findMissingField,
  getColumnLetter,
  keepColumnChoices,
} from './importChoices';

function buildTable(
  fieldsByTitle: Record<string, ImportField | null>,
): ImportTable {
  return {
    id: 'import',
    sheet_names: [''],
    sheet_index: 0,
    has_header: true,
    row_count: 1,
    column_problem: null,
    columns: Object.entries(fieldsByTitle).map(([title, field], index) => ({
      index,
      title,
      field,
      sample_values: [],
    })),
  };
}

const listFields = (table: ImportTable) =>
  table.columns.map(({field}) => field);

test('assigning a field takes it from the column that had it', () => {
  const table = buildTable({Ürün: 'name', Fiyat: 'price', Paket: null});

  expect(listFields(assignField(table, 2, 'price'))).toEqual([
    'name',
    null,
    'price',
  ]);
});

test('several columns can hold size prices', () => {
  const table = buildTable({S: 'size_price', L: null});

  expect(listFields(assignField(table, 1, 'size_price'))).toEqual([
    'size_price',
    'size_price',
  ]);
});

test('a size price column satisfies the required price', () => {
  const table = buildTable({Ürün: 'name', Küçük: 'size_price'});

  expect(findMissingField(table)).toBeUndefined();
});

test('a table without a price column reports it as missing', () => {
  expect(findMissingField(buildTable({Ürün: 'name'}))).toBe('price');
});

test('a corrected file with the same titles keeps the column choices', () => {
  const previousTable = buildTable({Ürün: 'name', Paket: 'price'});
  const table = buildTable({Ürün: 'name', Paket: null});

  expect(listFields(keepColumnChoices(table, previousTable))).toEqual([
    'name',
    'price',
  ]);
});

test('a file with other titles keeps its detected columns', () => {
  const previousTable = buildTable({Ürün: 'name', Paket: 'price'});
  const table = buildTable({Ürün: 'name', Maliyet: null});

  expect(keepColumnChoices(table, previousTable)).toBe(table);
});

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [63, 'BL'],
])('column %i is %s', (index, expectedLetter) => {
  expect(getColumnLetter(index)).toBe(expectedLetter);
});
