import {type FieldValues, useController} from 'react-hook-form';
import {View} from 'react-native';
import {Chip} from '../Chip';
import {ChipRow} from '../ChipRow';
import type {IconName} from '../Icon';
import {type ControlledFieldProps, Field} from './Field';

export interface ChipOption {
  value: string | number | boolean | null;
  label: string;
  icon?: IconName;
}

export interface ChipSelectFieldProps<
  Values extends FieldValues,
> extends ControlledFieldProps<Values> {
  options: readonly ChipOption[];
}

/** The form's value is the `value` of one option. */
export function ChipSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: ChipSelectFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ChipRow isWrapping>
          {options.map(({value, label, icon}) => (
            <Chip
              key={String(value)}
              role="radio"
              label={label}
              icon={icon}
              isSelected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
