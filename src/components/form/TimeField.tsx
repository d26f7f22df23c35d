import {type FieldValues, useController} from 'react-hook-form';
import {type ControlledFieldProps, Field} from './Field';
import {TimeButton} from './PickerButtons';

/** The form's value is `HH:mm`, or null after an optional field is cleared. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <TimeButton
        label={fieldProps.label}
        value={field.value ?? null}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}
