import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseInteger} from '../../utils/numbers';
import {NumericField, type NumericInputProps} from './NumericField';

/** The form's value is an integer, or null while the field is blank. */
export function NumberField<Values extends FieldValues>(
  props: NumericInputProps<Values>,
) {
  const {t} = useTranslation();
  return (
    <NumericField
      inputMode="numeric"
      parseText={parseInteger}
      formatValue={String}
      invalidMessage={t('validation.integer')}
      {...props}
    />
  );
}
