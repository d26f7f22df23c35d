import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {type QueuedInvitation, useInviteMember} from '../../../api/team';
import {EmailField} from '../../../components/form/EmailField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {useToast} from '../../../components/Toast';
import {emailSchema} from '../../../utils/emailSchema';
import {RolePicker, TEAM_ROLES} from './RolePicker';

const invitationSchema = z.object({
  email: emailSchema,
  role: z.enum(TEAM_ROLES),
});

interface InviteSheetProps {
  businessId: string;
  onClose: () => void;
}

export function InviteSheet({businessId, onClose}: InviteSheetProps) {
  const {t} = useTranslation('team');
  const showToast = useToast();
  const inviteMember = useInviteMember();
  const form = useZodForm(invitationSchema, {email: '', role: 'cashier'});
  const {field: roleField} = useController({
    control: form.control,
    name: 'role',
  });

  async function sendInvitation(invitation: QueuedInvitation) {
    await inviteMember({businessId, ...invitation});
    showToast({message: t('invited')});
  }

  return (
    <FormSheet
      form={form}
      title={t('invite')}
      submitLabel={t('sendInvitation')}
      onSubmit={sendInvitation}
      onClose={onClose}>
      <EmailField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('inviteHint')}
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
    </FormSheet>
  );
}
