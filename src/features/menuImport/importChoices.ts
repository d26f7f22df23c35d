import type {
  ImportField,
  ImportOptions,
  ImportTable,
} from '../../api/menuImports';

export type SectionChoice = ImportOptions['sections'][number];

export const REQUIRED_FIELDS: readonly ImportField[] = ['name', 'price'];

/** Gives `field` to a column. Only `size_price` can belong to several columns. */
export function assignField(
  table: ImportTable,
  columnIndex: number,
  field: ImportField | null,
): ImportTable {
  const columns = table.columns.map(column => {
    if (column.index === columnIndex) {
      return {...column, field};
    }
    const isReplaced = column.field === field && field !== 'size_price';
    return isReplaced ? {...column, field: null} : column;
  });
  return {...table, columns, column_problem: null};
}

export function findMissingField(table: ImportTable): ImportField | undefined {
  const fields: (ImportField | null)[] = table.columns.map(({field}) =>
    field === 'size_price' ? 'price' : field,
  );
  return REQUIRED_FIELDS.find(field => !fields.includes(field));
}

/** A corrected file with the same column titles keeps the owner's column choices. */
export function keepColumnChoices(
  table: ImportTable,
  previousTable: ImportTable | null,
): ImportTable {
  if (
    !table.has_header ||
    !previousTable ||
    describeHeader(table) !== describeHeader(previousTable)
  ) {
    return table;
  }
  return {
    ...table,
    column_problem: previousTable.column_problem,
    columns: table.columns.map((column, position) => ({
      ...column,
      field: previousTable.columns[position]?.field ?? null,
    })),
  };
}

function describeHeader(table: ImportTable): string {
  return JSON.stringify(table.columns.map(({index, title}) => [index, title]));
}

export function buildImportOptions(
  table: ImportTable,
  sectionChoices: readonly SectionChoice[],
): ImportOptions {
  return {
    sheet_index: table.sheet_index,
    has_header: table.has_header,
    columns: table.columns.flatMap(({index, field}) =>
      field ? [{index, field}] : [],
    ),
    sections: [...sectionChoices],
  };
}

/** Returns the spreadsheet name of a zero-based column: 0 is "A" and 26 is "AA". */
export function getColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}
