import {type FieldValues, useController} from 'react-hook-form';
import {Input, type InputProps} from '../Input';
import {type ControlledFieldProps, Field} from './Field';

type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> & {
    /** Shows a character count. The schema enforces it, so pasted text is never cut. */
    characterLimit?: number;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  const text: string = field.value ?? '';
  const error = fieldState.error?.message;

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error}
      detail={characterLimit ? `${text.length}/${characterLimit}` : undefined}
      style={style}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        ref={field.ref}
        value={text}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
