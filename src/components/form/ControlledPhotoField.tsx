import {type FieldValues, useController} from 'react-hook-form';
import {PhotoField} from '../PhotoField';
import type {ControlledFieldProps} from './Field';

/** The form's value is a `FormPhoto` or null. */
export function ControlledPhotoField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values> & {aspectRatio?: number}) {
  const {field, fieldState} = useController({control, name});
  return (
    <PhotoField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
