import {type FieldValues, useController} from 'react-hook-form';
import {type ControlledFieldProps, Field} from './Field';
import {DateButton, type DateRangeProps} from './PickerButtons';

/** The form's value is `yyyy-MM-dd`, or null after an optional field is cleared. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  timeZone,
  minimumDate,
  maximumDate,
  ...fieldProps
}: ControlledFieldProps<Values> & DateRangeProps) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <DateButton
        label={fieldProps.label}
        value={field.value ?? null}
        timeZone={timeZone}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}
