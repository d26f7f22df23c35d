import {useTranslation} from 'react-i18next';
import {
  type QueuedInvitation,
  type SentInvitation,
  useRevokeInvitation,
} from '../../../api/team';
import {useTimeZone} from '../../../api/useCityClock';
import {useConfirm} from '../../../components/ConfirmDialog';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {useLanguage} from '../../../i18n/useLanguage';
import {formatDate} from '../../../utils/cityTime';

interface InvitationRowProps {
  businessId: string;
  invitation: SentInvitation | QueuedInvitation;
}

export function InvitationRow({businessId, invitation}: InvitationRowProps) {
  const {t} = useTranslation('team');
  const language = useLanguage();
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  const revokeInvitation = useRevokeInvitation();
  const {email} = invitation;
  const role = t(`roles.${invitation.role}`);

  async function confirmRevocation(sentInvitation: SentInvitation) {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message', {email}),
      confirmLabel: t('revoke.confirm'),
      cancelLabel: t('revoke.cancel'),
      icon: 'email-remove-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvitation({businessId, ...sentInvitation});
    }
  }

  if (!('id' in invitation)) {
    return (
      <ListRow
        icon="cloud-upload-outline"
        tone="neutral"
        title={email}
        subtitle={t('queued', {role})}
      />
    );
  }
  return (
    <ListRow
      icon="email-fast-outline"
      title={email}
      subtitle={t('validUntil', {
        role,
        date: formatDate(invitation.expires_at, 'dayMonth', language, timeZone),
      })}
      action={
        <IconButton
          icon="close"
          variant="plain"
          label={t('revoke.label', {email})}
          onPress={() => confirmRevocation(invitation)}
        />
      }
    />
  );
}
