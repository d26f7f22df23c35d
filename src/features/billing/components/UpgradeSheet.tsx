import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRequestUpgrade} from '../../../api/billing';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';

const MAX_NOTE_LENGTH = 500;

const upgradeSchema = z.object({note: z.string().trim().max(MAX_NOTE_LENGTH)});

interface UpgradeSheetProps {
  businessId: string;
  title: string;
  initialNote: string;
  onClose: () => void;
}

export function UpgradeSheet({
  businessId,
  title,
  initialNote,
  onClose,
}: UpgradeSheetProps) {
  const {t} = useTranslation('billing');
  const showToast = useToast();
  const requestUpgrade = useRequestUpgrade(businessId);
  const form = useZodForm(upgradeSchema, {note: initialNote});

  async function sendRequest({note}: {note: string}) {
    await requestUpgrade.mutateAsync(note);
    showToast({message: t('upgrade.sent')});
  }

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('upgrade.send')}
      onSubmit={sendRequest}
      onClose={onClose}>
      <Text color="textSecondary">{t('upgrade.explanation')}</Text>
      <TextField
        control={form.control}
        name="note"
        label={t('upgrade.note')}
        hint={t('upgrade.noteHint')}
        characterLimit={MAX_NOTE_LENGTH}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
