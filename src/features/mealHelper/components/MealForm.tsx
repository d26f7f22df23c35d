import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AllergenExclusionPicker} from '../../../components/AllergenExclusionPicker';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Field} from '../../../components/form/Field';
import {MultiChipSelectField} from '../../../components/form/MultiChipSelectField';
import {PriceField} from '../../../components/form/PriceField';
import {StepperField} from '../../../components/form/StepperField';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {
  choiceIcons,
  DIETS,
  MAX_PARTY_SIZE,
  type MealFormValues,
} from '../mealForm';
import {CravingField} from './CravingField';

export function MealForm({
  form,
}: {
  form: UseFormReturn<MealFormValues, unknown, MealFormValues>;
}) {
  const {t} = useTranslation('mealHelper');
  const {control} = form;

  return (
    <>
      <OfflineBanner message={t('needsConnection')} />
      <Card style={styles.card}>
        <PriceField
          control={control}
          name="budget_kurus"
          label={t('form.budget')}
          hint={t('form.budgetHint')}
        />
        <Divider />
        <StepperField
          control={control}
          name="party_size"
          label={t('form.partySize')}
          unitName={t('form.person')}
          max={MAX_PARTY_SIZE}
        />
      </Card>
      <CravingField control={control} />
      <MultiChipSelectField
        control={control}
        name="diets"
        label={t('form.diets')}
        options={DIETS.map(value => ({
          value,
          label: t(`diets.${value}`),
          icon: choiceIcons[value],
        }))}
      />
      <Field label={t('form.exclusions')} hint={t('form.exclusionsHint')}>
        <AllergenExclusionPicker />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({card: {gap: 10, paddingBottom: 10}});
