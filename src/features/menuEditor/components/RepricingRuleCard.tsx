import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Divider} from '../../../components/Divider';
import {ChipSelectField} from '../../../components/form/ChipSelectField';
import {TextField} from '../../../components/form/TextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useFormatters} from '../../../i18n/useFormatters';
import type {RepricingForm} from '../repricingForm';

const DIRECTIONS = ['increase', 'decrease'] as const;
const PRESET_PERCENTS = ['5', '10', '15', '20'];
const ROUNDING_STEPS_KURUS = [1, 100, 500, 1000];

/** The direction, the percentage and the rounding of a repricing. */
export function RepricingRuleCard({form}: {form: RepricingForm}) {
  const {t} = useTranslation('menuEditor');
  const {formatPrice} = useFormatters();
  const {control, setValue} = form;
  const [direction, percentText] = useWatch({
    control,
    name: ['direction', 'percentText'],
  });

  return (
    <Card style={styles.card}>
      <SegmentedControl
        aria-label={t('repricing.direction')}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`repricing.${value}`),
        }))}
        value={direction}
        onChange={value => setValue('direction', value)}
      />
      <TextField
        control={control}
        name="percentText"
        label={t('repricing.percent')}
        prefix="%"
        inputMode="decimal"
      />
      <ChipRow isWrapping>
        {PRESET_PERCENTS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t('repricing.presetPercent', {value})}
            isSelected={value === percentText}
            onPress={() =>
              setValue('percentText', value, {shouldValidate: true})
            }
          />
        ))}
      </ChipRow>
      <Divider />
      <ChipSelectField
        control={control}
        name="step_kurus"
        label={t('repricing.rounding')}
        options={ROUNDING_STEPS_KURUS.map(value => ({
          value,
          label: value === 1 ? t('repricing.noRounding') : formatPrice(value),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 12}});
