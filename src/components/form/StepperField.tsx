import {type FieldValues, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {QuantityStepper} from '../QuantityStepper';
import {Text} from '../Text';
import type {ControlledFieldProps} from './Field';

interface StepperFieldProps<Values extends FieldValues> extends Pick<
  ControlledFieldProps<Values>,
  'control' | 'name' | 'label'
> {
  /** What one step adds, for the buttons' accessible names. */
  unitName: string;
  max: number;
}

/** The form's value is an integer from 1 to `max`. */
export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  unitName,
  max,
}: StepperFieldProps<Values>) {
  const {field} = useController({control, name});
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <QuantityStepper
        name={unitName}
        value={field.value}
        min={1}
        max={max}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: -4},
  label: {flex: 1},
});
