import {type FieldValues, useController} from 'react-hook-form';
import {View} from 'react-native';
import {Chip} from '../Chip';
import {ChipRow} from '../ChipRow';
import type {ChipOption, ChipSelectFieldProps} from './ChipSelectField';
import {Field} from './Field';

/** The form's value is an array of the selected options' values. */
export function MultiChipSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: ChipSelectFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  const selectedValues: ChipOption['value'][] = field.value ?? [];

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View role="group" aria-label={fieldProps.label}>
        <ChipRow isWrapping>
          {options.map(({value, label, icon}) => {
            const isSelected = selectedValues.includes(value);
            const toggledValues = isSelected
              ? selectedValues.filter(selected => selected !== value)
              : [...selectedValues, value];
            return (
              <Chip
                key={String(value)}
                label={label}
                icon={isSelected ? 'check' : icon}
                isSelected={isSelected}
                onPress={() => field.onChange(toggledValues)}
              />
            );
          })}
        </ChipRow>
      </View>
    </Field>
  );
}
