import type {ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useApiErrors} from '../../services/useApiErrors';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {FormError} from './FormError';
import {useConfirmDiscard} from './useDiscardGuard';

interface FormSheetProps<
  Values extends FieldValues,
  Output extends FieldValues,
> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves. A rejection is shown in the form. */
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Mount it to open it. It asks before discarding input. */
export function FormSheet<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  form,
  title,
  subtitle,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Output>) {
  const {setFormErrors} = useApiErrors();
  const confirmDiscard = useConfirmDiscard();
  const {isDirty, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
      onClose();
    } catch (error) {
      setFormErrors(error, form);
    }
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isSubmitting}
          onPress={() => submitForm()}
        />
      }>
      {children}
      <FormError control={form.control} />
    </BottomSheet>
  );
}
