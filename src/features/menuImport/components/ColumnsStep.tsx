import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportField, ImportTable} from '../../../api/menuImports';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Field} from '../../../components/form/Field';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {translateErrorCode} from '../../../i18n/i18n';
import {getColumnLetter} from '../importChoices';
import {FieldSheet} from './FieldSheet';

type Column = ImportTable['columns'][number];

interface ColumnsStepProps {
  table: ImportTable;
  isBusy: boolean;
  onRedetect: (sheetIndex: number, hasHeader?: boolean) => void;
  onChooseField: (columnIndex: number, field: ImportField | null) => void;
}

export function ColumnsStep({
  table,
  isBusy,
  onRedetect,
  onChooseField,
}: ColumnsStepProps) {
  const {t} = useTranslation('menuImport');
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const problem = table.column_problem;

  const getTitle = (column: Column) =>
    column.title ||
    t('columns.untitled', {letter: getColumnLetter(column.index)});

  return (
    <>
      {problem && (
        <Banner
          tone="warning"
          message={
            translateErrorCode(problem.code, problem.params) ?? problem.message
          }
        />
      )}
      {table.sheet_names.length > 1 && (
        <Field label={t('columns.sheet')} hint={t('columns.sheetHint')}>
          <ChipRow isWrapping>
            {table.sheet_names.map((name, index) => (
              <Chip
                key={name}
                label={name}
                role="radio"
                isSelected={index === table.sheet_index}
                disabled={isBusy}
                onPress={() => onRedetect(index)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <ListGroup title={t('rowCount', {count: table.row_count})}>
        {table.columns.map(column => (
          <ListRow
            key={column.index}
            title={getTitle(column)}
            subtitle={summarizeValues(column.sample_values)}
            trailing={
              <Badge
                label={t(`fields.${column.field ?? 'none'}`)}
                tone={column.field ? 'accent' : 'neutral'}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('columns.hasHeader')}
          subtitle={t('columns.hasHeaderHint')}
          value={table.has_header}
          disabled={isBusy}
          onValueChange={hasHeader => onRedetect(table.sheet_index, hasHeader)}
        />
      </ListGroup>
      {editedColumn && (
        <FieldSheet
          title={getTitle(editedColumn)}
          value={editedColumn.field}
          onChange={field => {
            onChooseField(editedColumn.index, field);
            setEditedColumn(null);
          }}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const MAX_SUMMARY_LENGTH = 44;

function summarizeValues(values: readonly string[]): string {
  const summary = values.join(' · ').replace(/\s+/g, ' ');
  return summary.length > MAX_SUMMARY_LENGTH
    ? `${summary.slice(0, MAX_SUMMARY_LENGTH).trimEnd()}…`
    : summary;
}
