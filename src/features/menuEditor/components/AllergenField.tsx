import {useState} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Divider} from '../../../components/Divider';
import {Field} from '../../../components/form/Field';
import {SelectButton} from '../../../components/form/SelectButton';
import {type Allergen, ALLERGENS} from '../../../utils/allergens';
import type {ItemFormValues, ValidItemValues} from '../itemForm';

interface AllergenFieldProps {
  control: Control<ItemFormValues, unknown, ValidItemValues>;
  sizeIndex: number;
}

/** "None" is an explicit choice: clearing the last allergen makes the size undeclared again. */
export function AllergenField({control, sizeIndex}: AllergenFieldProps) {
  const {t} = useTranslation(['menuEditor', 'allergens', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const {field} = useController({
    control,
    name: `sizes.${sizeIndex}.allergens`,
  });
  const sizes = useWatch({control, name: 'sizes'});
  const allergens = field.value;
  const previousAllergens = sizes[sizeIndex - 1]?.allergens;
  const isAllergenFree = allergens?.length === 0;
  const summary = isAllergenFree
    ? t('allergens:none')
    : allergens?.map(allergen => t(`allergens:names.${allergen}`)).join(', ');
  const closeSheet = () => setIsOpen(false);

  function setContained(allergen: Allergen, isContained: boolean) {
    const contained = ALLERGENS.filter(code =>
      code === allergen ? isContained : allergens?.includes(code),
    );
    field.onChange(contained.length > 0 ? contained : null);
  }

  return (
    <Field label={t('size.allergens')}>
      <SelectButton
        icon={allergens ? 'check-circle-outline' : 'help-circle-outline'}
        label={t('size.allergens')}
        text={summary}
        placeholder={t('allergens:undeclared')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={t('size.allergens')}
        subtitle={t('size.allergenHint')}
        footer={
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        }>
        <ChipRow isWrapping>
          <Chip
            label={t('size.allergenFree')}
            icon={isAllergenFree ? 'check' : undefined}
            isSelected={isAllergenFree}
            onPress={() => field.onChange(isAllergenFree ? null : [])}
          />
          {previousAllergens && (
            <Chip
              icon="content-copy"
              label={t('size.copyAllergens')}
              onPress={() => field.onChange(previousAllergens)}
            />
          )}
        </ChipRow>
        <Divider />
        <ChipRow isWrapping>
          {ALLERGENS.map(allergen => {
            const isContained = allergens?.includes(allergen) ?? false;
            return (
              <Chip
                key={allergen}
                label={t(`allergens:names.${allergen}`)}
                icon={isContained ? 'check' : undefined}
                isSelected={isContained}
                onPress={() => setContained(allergen, !isContained)}
              />
            );
          })}
        </ChipRow>
      </BottomSheet>
    </Field>
  );
}
