import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWithdrawApplication} from '../../../api/businesses';
import type {MyBusiness} from '../../../api/myBusinesses';
import {useLeaveTeam} from '../../../api/team';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {useToast} from '../../../components/Toast';
import {useApiErrors} from '../../../services/useApiErrors';

interface ExitButtonProps {
  business: MyBusiness;
  /** `leave` ends the member's own membership; `withdraw` deletes the application. */
  kind: 'leave' | 'withdraw';
}

export function ExitButton({business, kind}: ExitButtonProps) {
  const {t} = useTranslation('businessConsole');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const {getErrorMessage} = useApiErrors();
  const leaveTeam = useLeaveTeam(business.id);
  const withdrawApplication = useWithdrawApplication(business.id);
  const mutation = kind === 'leave' ? leaveTeam : withdrawApplication;

  async function confirmExit() {
    const isConfirmed = await confirm({
      title: t(`${kind}.title`, {name: business.name}),
      message: t(`${kind}.message`),
      confirmLabel: t(`${kind}.action`),
      icon: kind === 'leave' ? 'logout' : 'store-remove-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(undefined, {
        onSuccess: () => {
          showToast({message: t(`${kind}.done`)});
          navigation.goBack();
        },
        onError: error =>
          showToast({tone: 'warning', message: getErrorMessage(error)}),
      });
    }
  }

  return (
    <Button
      label={t(`${kind}.action`)}
      variant="plainDestructive"
      isLoading={mutation.isPending}
      onPress={confirmExit}
    />
  );
}
