import {useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {Input, type InputProps} from '../Input';
import {Text} from '../Text';
import {type ControlledFieldProps, Field} from './Field';

export type NumericInputProps<Values extends FieldValues> =
  ControlledFieldProps<Values> &
    Pick<
      InputProps,
      | 'placeholder'
      | 'autoFocus'
      | 'editable'
      | 'prefix'
      | 'inputMode'
      | 'onSubmitEditing'
      | 'aria-label'
    > & {
      /** A unit after the value, such as "kcal". */
      suffix?: string;
    };

type NumericFieldProps<Values extends FieldValues> =
  NumericInputProps<Values> & {
    parseText: (text: string) => number | null;
    formatValue: (value: number) => string;
    invalidMessage: string;
  };

/**
 * The base of `PriceField` and `NumberField`. The form's value is null for blank
 * text and NaN, which `z.number()` rejects, for text that `parseText` refuses.
 */
export function NumericField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  suffix,
  parseText,
  formatValue,
  invalidMessage,
  style,
  ...inputProps
}: NumericFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  const [typedText, setTypedText] = useState<string | null>(null);
  const value: number | null = field.value ?? null;
  const isUnparsable = Number.isNaN(value);
  const error =
    fieldState.invalid && isUnparsable
      ? invalidMessage
      : fieldState.error?.message;

  function convertText(text: string): number | null {
    return text.trim() === '' ? null : (parseText(text) ?? NaN);
  }

  /** The typed text shows until the form's value is changed from outside. */
  function getDisplayText(): string {
    if (typedText !== null && Object.is(convertText(typedText), value)) {
      return typedText;
    }
    return value === null || isUnparsable ? '' : formatValue(value);
  }

  function handleChangeText(text: string) {
    setTypedText(text);
    field.onChange(convertText(text));
  }

  function handleBlur() {
    // Reformatting shows how the text was understood: "2,4" becomes "2,40".
    if (!isUnparsable) {
      setTypedText(null);
    }
    field.onBlur();
  }

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error}
      style={style}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        returnKeyType="done"
        trailing={
          Boolean(suffix) && <Text color="textSecondary">{suffix}</Text>
        }
        {...inputProps}
        ref={field.ref}
        value={getDisplayText()}
        isInvalid={fieldState.invalid}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
      />
    </Field>
  );
}
