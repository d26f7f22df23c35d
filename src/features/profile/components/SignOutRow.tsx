import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../../components/ConfirmDialog';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useToast} from '../../../components/Toast';
import {signOut} from '../../../services/session';
import {useAppSelector} from '../../../store/hooks';
import {countWrites} from '../../../store/writeQueueSlice';

export function SignOutRow() {
  const {t} = useTranslation('profile');
  const confirm = useConfirm();
  const showToast = useToast();
  const count = useAppSelector(state =>
    countWrites(state, 'pending', 'failed'),
  );

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      icon: count > 0 ? 'cloud-alert-outline' : 'logout',
      title: t('signOut.title'),
      message:
        count > 0 ? t('signOut.pendingMessage', {count}) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
      showToast({message: t('signOut.done')});
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        isDestructive
        onPress={confirmSignOut}
      />
    </ListGroup>
  );
}
