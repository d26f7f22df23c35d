import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type TeamMember,
  useChangeMemberRole,
  useRemoveMember,
} from '../../../api/team';
import {Avatar} from '../../../components/Avatar';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {ListRow} from '../../../components/ListRow';
import {useDeliveryToast} from '../../../components/useDeliveryToast';
import {RolePicker} from './RolePicker';

interface MemberRowProps {
  businessId: string;
  member: TeamMember;
}

/** Opens the role picker, except on the owner's own row: they leave from the console's home. */
export function MemberRow({businessId, member}: MemberRowProps) {
  const {t} = useTranslation('team');
  const [isEditing, setIsEditing] = useState(false);
  const name = member.display_name || t('unnamed');

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={member.is_current_user ? t('you', {name}) : name}
        subtitle={t(`roles.${member.role}`)}
        onPress={member.is_current_user ? undefined : () => setIsEditing(true)}
      />
      {isEditing && (
        <MemberSheet
          businessId={businessId}
          member={{...member, display_name: name}}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function MemberSheet({
  businessId,
  member,
  onClose,
}: MemberRowProps & {onClose: () => void}) {
  const {t} = useTranslation(['team', 'common']);
  const confirm = useConfirm();
  const reportDelivery = useDeliveryToast(t('roleChanged'));
  const changeMemberRole = useChangeMemberRole();
  const removeMember = useRemoveMember();
  const [role, setRole] = useState(member.role);

  async function saveRole() {
    await changeMemberRole({businessId, ...member, role}, reportDelivery);
    onClose();
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('remove.title', {name: member.display_name}),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      icon: 'account-remove-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      await removeMember({businessId, ...member});
    }
  }

  return (
    <BottomSheet
      isVisible
      title={member.display_name}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common:actions.save')}
            disabled={role === member.role}
            onPress={saveRole}
          />
          <Button
            label={t('remove.action')}
            variant="plainDestructive"
            onPress={confirmRemoval}
          />
        </>
      }>
      <RolePicker value={role} onChange={setRole} />
    </BottomSheet>
  );
}
