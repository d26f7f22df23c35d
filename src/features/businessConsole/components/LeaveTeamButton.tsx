import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {MyBusiness} from '../../../api/myBusinesses';
import {useLeaveTeam} from '../../../api/team';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {useToast} from '../../../components/Toast';
import {useApiErrors} from '../../../services/useApiErrors';

export function LeaveTeamButton({business}: {business: MyBusiness}) {
  const {t} = useTranslation('businessConsole');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const {getErrorMessage} = useApiErrors();
  const leaveTeam = useLeaveTeam(business.id);

  async function confirmLeave() {
    const isConfirmed = await confirm({
      title: t('leave.title', {name: business.name}),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      icon: 'logout',
      isDestructive: true,
    });
    if (isConfirmed) {
      leaveTeam.mutate(undefined, {
        onSuccess: () => {
          showToast({message: t('leave.done')});
          navigation.goBack();
        },
        onError: error =>
          showToast({tone: 'warning', message: getErrorMessage(error)}),
      });
    }
  }

  return (
    <Button
      label={t('leave.action')}
      variant="plainDestructive"
      isLoading={leaveTeam.isPending}
      onPress={confirmLeave}
    />
  );
}
