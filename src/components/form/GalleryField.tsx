import {type FieldValues, useController} from 'react-hook-form';
import {PhotoListField} from '../PhotoListField';
import type {ControlledFieldProps} from './Field';

/** The form's value is a list of `FormPhoto`, whose first element is the cover. */
export function GalleryField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values> & {maxCount: number}) {
  const {field, fieldState} = useController({control, name});
  return (
    <PhotoListField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      hasCover
      onChange={field.onChange}
    />
  );
}
