import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {FormError} from '../../../components/form/FormError';
import {TextField} from '../../../components/form/TextField';
import {useConfirmDiscard} from '../../../components/form/useDiscardGuard';
import {useZodForm} from '../../../components/form/useZodForm';
import {useApiErrors} from '../../../services/useApiErrors';
import {isLabelTaken, MAX_LABEL_LENGTH} from '../tableLabels';

interface RenameTableSheetProps {
  label: string;
  takenLabels: readonly string[];
  onSave: (label: string) => Promise<void>;
  onClose: () => void;
}

export function RenameTableSheet({
  label,
  takenLabels,
  onSave,
  onClose,
}: RenameTableSheetProps) {
  const {t} = useTranslation(['tableCodes', 'common']);
  const {setFormErrors} = useApiErrors();
  const confirmDiscard = useConfirmDiscard();
  const labelSchema = z
    .string()
    .trim()
    .min(1)
    .max(MAX_LABEL_LENGTH)
    .refine(value => !isLabelTaken(value, takenLabels), t('table.labelTaken'));
  const form = useZodForm(z.object({label: labelSchema}), {label});
  const {isDirty, isSubmitting} = form.formState;

  const submit = form.handleSubmit(async values => {
    try {
      await onSave(values.label);
      onClose();
    } catch (error) {
      setFormErrors(error, form);
    }
  });

  async function close() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('table.rename')}
      onClose={close}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }>
      <TextField
        autoFocus
        control={form.control}
        name="label"
        label={t('table.label')}
        hint={t('table.labelHint')}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <FormError control={form.control} />
    </BottomSheet>
  );
}
