import {useTranslation} from 'react-i18next';

import type {ImportField} from '../../../api/menuImports';
import {BottomSheet} from '../../../components/BottomSheet';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {REQUIRED_FIELDS} from '../importChoices';

const FIELD_CHOICES: readonly (ImportField | null)[] = [
  null,
  'name',
  'price',
  'size_price',
  'section',
  'size',
  'allergens',
  'trace_allergens',
  'description',
  'ingredients',
  'calories',
  'serving_count',
  'duration_minutes',
  'contains_alcohol',
  'contains_pork',
  'tags',
  'is_active',
];

interface FieldSheetProps {
  title: string;
  value: ImportField | null;
  onChange: (field: ImportField | null) => void;
  onClose: () => void;
}

export function FieldSheet({title, value, onChange, onClose}: FieldSheetProps) {
  const {t} = useTranslation('menuImport');

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={t('columns.question')}
      onClose={onClose}>
      <ListGroup>
        {FIELD_CHOICES.map(field => (
          <ListRow
            key={field ?? 'none'}
            title={t(`fields.${field ?? 'none'}`)}
            subtitle={
              field === 'size_price' || field === 'trace_allergens'
                ? t(`fieldHints.${field}`)
                : undefined
            }
            value={
              field && REQUIRED_FIELDS.includes(field)
                ? t('columns.required')
                : undefined
            }
            isSelected={field === value}
            onPress={() => onChange(field)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
