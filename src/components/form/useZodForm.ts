import {zodResolver} from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {ZodType} from 'zod';
import {translateIssue} from '../../i18n/translateIssue';

/** A form validated by `schema`, with messages in the app's language. */
export function useZodForm<
  Values extends FieldValues,
  Output extends FieldValues,
>(
  schema: ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, {error: translateIssue}),
    defaultValues,
    mode: 'onTouched',
  });
}
