import {useTranslation} from 'react-i18next';
import type {QueuedInvitation, SentInvitation} from '../api/team';
import {useTimeZone} from '../api/useCityClock';
import {useConfirm} from './ConfirmDialog';
import {IconButton} from './IconButton';
import {ListRow} from './ListRow';
import {useLanguage} from '../i18n/useLanguage';
import {formatDate} from '../utils/cityTime';
import {formatWrappableEmail} from '../utils/text';

interface InvitationRowProps {
  invitation: SentInvitation | QueuedInvitation;
  /** Called after the user has confirmed. */
  onRevoke: (invitation: SentInvitation) => Promise<void>;
}

export function InvitationRow({invitation, onRevoke}: InvitationRowProps) {
  const {t} = useTranslation('team');
  const language = useLanguage();
  const timeZone = useTimeZone();
  const confirm = useConfirm();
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
      await onRevoke(sentInvitation);
    }
  }

  if (!('id' in invitation)) {
    return (
      <ListRow
        icon="cloud-upload-outline"
        tone="neutral"
        title={formatWrappableEmail(email)}
        subtitle={t('queued', {role})}
      />
    );
  }
  return (
    <ListRow
      icon="email-fast-outline"
      title={formatWrappableEmail(email)}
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
