import type {FieldValues} from 'react-hook-form';
import type {ControlledFieldProps} from './Field';
import {TextField} from './TextField';

/** Another person's address, so the member's own is not suggested. */
export function EmailField<Values extends FieldValues>(
  props: ControlledFieldProps<Values>,
) {
  return (
    <TextField
      {...props}
      icon="email-outline"
      inputMode="email"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
