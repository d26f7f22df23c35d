import {useFieldArray, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Combo} from '../../../api/menus';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PriceField} from '../../../components/form/PriceField';
import {StepperField} from '../../../components/form/StepperField';
import {TextField} from '../../../components/form/TextField';
import {formatSizeName} from '../../../utils/menuEntries';
import {listAffectedComboNames} from '../editorMenu';
import {MAX_SERVING_COUNT} from '../fieldSchemas';
import {
  createSizeValues,
  type ItemFormValues,
  MAX_SIZE_COUNT,
  type ValidItemValues,
} from '../itemForm';
import {useConfirmDeletion} from '../useConfirmDeletion';
import {AllergenField} from './AllergenField';

const MIN_COLUMN_WIDTH = 112;

interface SizeListFieldProps {
  form: UseFormReturn<ItemFormValues, unknown, ValidItemValues>;
  isProduct: boolean;
  combos: readonly Combo[];
}

export function SizeListField({form, isProduct, combos}: SizeListFieldProps) {
  const {t} = useTranslation(['menuEditor', 'common']);
  const confirmDeletion = useConfirmDeletion();
  const {fontScale} = useWindowDimensions();
  const columnStyle = {flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale};
  const {control, getValues} = form;
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'sizes',
    keyName: 'key',
  });

  async function removeSize(index: number) {
    const size = getValues(`sizes.${index}`);
    const affectedComboNames = listAffectedComboNames(combos, [size]);
    const isConfirmed =
      affectedComboNames.length === 0 ||
      (await confirmDeletion({
        title: t('size.removeTitle', {
          name: formatSizeName(getValues('name'), size.label),
        }),
        confirmLabel: t('common:actions.remove'),
        affectedComboNames,
      }));
    if (isConfirmed) {
      remove(index);
    }
  }

  return (
    <View style={styles.list}>
      {fields.map(({key}, index) => (
        <Card key={key} testID="size-fields" style={styles.list}>
          <View style={styles.row}>
            <TextField
              control={control}
              name={`sizes.${index}.label`}
              label={t(isProduct ? 'size.label' : 'size.optionLabel')}
              isOptional={fields.length === 1}
              style={columnStyle}
            />
            <PriceField
              control={control}
              name={`sizes.${index}.price_kurus`}
              label={t('size.price')}
              style={columnStyle}
            />
          </View>
          {isProduct && (
            <>
              <AllergenField control={control} sizeIndex={index} />
              <StepperField
                control={control}
                name={`sizes.${index}.serving_count`}
                label={t('size.servingCount')}
                unitName={t('size.serving')}
                max={MAX_SERVING_COUNT}
              />
            </>
          )}
          {fields.length > 1 && (
            <Button
              variant="plainDestructive"
              size="small"
              icon="minus-circle-outline"
              label={t('common:actions.remove')}
              onPress={() => removeSize(index)}
              style={styles.removeButton}
            />
          )}
        </Card>
      ))}
      {fields.length < MAX_SIZE_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t(isProduct ? 'size.add' : 'size.addOption')}
          onPress={() => append(createSizeValues())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 10,
  },
  removeButton: {alignSelf: 'flex-start', marginLeft: -8, marginVertical: -8},
});
