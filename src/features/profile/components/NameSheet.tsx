import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {displayNameSchema, useUpdateAccount} from '../../../api/account';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {FormError} from '../../../components/form/FormError';
import {TextField} from '../../../components/form/TextField';
import {useConfirmDiscard} from '../../../components/form/useDiscardGuard';
import {useZodForm} from '../../../components/form/useZodForm';
import {useApiErrors} from '../../../services/useApiErrors';

const nameFormSchema = z.object({display_name: displayNameSchema});

interface NameSheetProps {
  currentName: string;
  onClose: () => void;
}

export function NameSheet({currentName, onClose}: NameSheetProps) {
  const {t} = useTranslation(['profile', 'common']);
  const {setFormErrors} = useApiErrors();
  const confirmDiscard = useConfirmDiscard();
  const updateAccount = useUpdateAccount();
  const form = useZodForm(nameFormSchema, {display_name: currentName});
  const {isDirty} = form.formState;

  const submit = form.handleSubmit(values =>
    updateAccount(values).then(onClose, error => setFormErrors(error, form)),
  );

  async function closeUnlessKept() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('settings.nameTitle')}
      onClose={closeUnlessKept}
      footer={<Button label={t('common:actions.save')} onPress={submit} />}>
      <TextField
        control={form.control}
        name="display_name"
        label={t('settings.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FormError control={form.control} />
    </BottomSheet>
  );
}
