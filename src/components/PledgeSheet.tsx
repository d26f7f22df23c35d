import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet} from './form/FormSheet';
import {TextField} from './form/TextField';
import {useZodForm} from './form/useZodForm';

const pledgeSchema = z.object({reward: z.string().trim().min(1).max(80)});

interface PledgeSheetProps {
  subtitle: string;
  hint?: string;
  onSubmit: (reward: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the reward that a business gives to a contest season. Mount it to open it. */
export function PledgeSheet({
  subtitle,
  hint,
  onSubmit,
  onClose,
}: PledgeSheetProps) {
  const {t} = useTranslation('contestPledges');
  const form = useZodForm(pledgeSchema, {reward: ''});
  return (
    <FormSheet
      form={form}
      title={t('pledge')}
      subtitle={subtitle}
      submitLabel={t('form.submit')}
      onSubmit={({reward}) => onSubmit(reward)}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="reward"
        label={t('form.reward')}
        placeholder={t('form.placeholder')}
        hint={hint}
        autoFocus
      />
    </FormSheet>
  );
}
