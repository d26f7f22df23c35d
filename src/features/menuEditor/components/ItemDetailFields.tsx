import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {MenuKind} from '../../../api/menus';
import {MultiChipSelectField} from '../../../components/form/MultiChipSelectField';
import {NumberField} from '../../../components/form/NumberField';
import {SwitchField} from '../../../components/form/SwitchField';
import {TextField} from '../../../components/form/TextField';
import {
  DIET_TAGS,
  type ItemFormValues,
  MAX_TEXT_LENGTH,
  type ValidItemValues,
} from '../itemForm';

interface ItemDetailFieldsProps {
  control: Control<ItemFormValues, unknown, ValidItemValues>;
  kind: MenuKind;
}

/** The fields that depend on the item's kind. */
export function ItemDetailFields({control, kind}: ItemDetailFieldsProps) {
  const {t} = useTranslation(['menuEditor', 'menu']);

  if (kind === 'service') {
    return (
      <NumberField
        isOptional
        control={control}
        name="duration_minutes"
        label={t('item.duration')}
      />
    );
  }
  return (
    <>
      {kind === 'product' && (
        <>
          <TextField
            isOptional
            multiline
            minLineCount={2}
            control={control}
            name="ingredients"
            label={t('menu:ingredients')}
            characterLimit={MAX_TEXT_LENGTH}
          />
          <NumberField
            isOptional
            control={control}
            name="calories"
            label={t('item.calories')}
          />
          <MultiChipSelectField
            isOptional
            control={control}
            name="tags"
            label={t('item.tags')}
            options={DIET_TAGS.map(value => ({
              value,
              label: t(`menu:tags.${value}`),
            }))}
          />
        </>
      )}
      <SwitchField
        control={control}
        name="contains_alcohol"
        label={t('menu:containsAlcohol')}
        hint={t('item.alcoholHint')}
      />
      <SwitchField
        control={control}
        name="contains_pork"
        label={t('menu:containsPork')}
      />
    </>
  );
}
