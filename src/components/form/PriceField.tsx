import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/useLanguage';
import {formatAmount, parsePrice} from '../../utils/money';
import {NumericField, type NumericInputProps} from './NumericField';

/** The user types lira; the form's value is kuruş, or null while the field is blank. */
export function PriceField<Values extends FieldValues>(
  props: NumericInputProps<Values>,
) {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <NumericField
      prefix="₺"
      inputMode="decimal"
      parseText={parsePrice}
      formatValue={kurus => formatAmount(kurus, language)}
      invalidMessage={t('validation.price')}
      {...props}
    />
  );
}
