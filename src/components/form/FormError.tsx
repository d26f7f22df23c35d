import {type Control, type FieldValues, useFormState} from 'react-hook-form';
import {Banner} from '../Banner';

/** Shows the form's `root` error: a failure that belongs to no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values, unknown, FieldValues>;
}) {
  const message = useFormState({control}).errors.root?.message;
  return message ? <Banner tone="warning" message={message} /> : null;
}
