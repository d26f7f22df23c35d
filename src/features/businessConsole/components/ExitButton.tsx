import {useTranslation} from 'react-i18next';
import {
  type BusinessExit,
  type MyBusiness,
  useExitBusiness,
} from '../../../api/myBusinesses';
import {useIsLastOwner} from '../../../api/team';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {useFormExit} from '../../../components/form/useFormExit';
import {useToast} from '../../../components/Toast';
import {useDeliveryToast} from '../../../components/useDeliveryToast';

interface ExitButtonProps {
  business: MyBusiness;
  kind: BusinessExit['kind'];
}

export function ExitButton({business, kind}: ExitButtonProps) {
  const {t} = useTranslation(['businessConsole', 'team']);
  const confirm = useConfirm();
  const showToast = useToast();
  const showDeliveryToast = useDeliveryToast(t(`${kind}.done`));
  const leaveAfter = useFormExit(false);
  const exitBusiness = useExitBusiness();
  const {id: businessId, name} = business;
  const isLastOwner = useIsLastOwner(businessId);

  async function confirmExit() {
    const isConfirmed = await confirm({
      title: t(`${kind}.title`, {name}),
      message: t(`${kind}.message`),
      confirmLabel: t(`${kind}.action`),
      icon: kind === 'leave' ? 'logout' : 'store-remove-outline',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (kind === 'leave' && isLastOwner) {
      showToast({tone: 'warning', message: t('team:errors.last_owner')});
      return;
    }
    await leaveAfter(exitBusiness({businessId, name, kind}, showDeliveryToast));
  }

  return (
    <Button
      label={t(`${kind}.action`)}
      variant="plainDestructive"
      onPress={confirmExit}
    />
  );
}
