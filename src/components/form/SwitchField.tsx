import {type FieldValues, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SwitchRow} from '../SwitchRow';
import {type ControlledFieldProps, FieldError} from './Field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  style,
}: Omit<ControlledFieldProps<Values>, 'isOptional'>) {
  const {field, fieldState} = useController({control, name});
  return (
    <View style={style}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={Boolean(field.value)}
        onValueChange={field.onChange}
        style={styles.row}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 44, paddingHorizontal: 0, paddingVertical: 4},
});
