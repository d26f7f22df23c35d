import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type PlanStatus, useStartTrial} from '../../../api/billing';
import {useMyBusiness} from '../../../api/myBusinesses';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {useToast} from '../../../components/Toast';
import {useIsOnline} from '../../../services/connectivity';
import {useApiErrors} from '../../../services/useApiErrors';
import {UpgradeSheet} from './UpgradeSheet';

interface PlanActionsProps {
  businessId: string;
  status: PlanStatus;
}

export function PlanActions({businessId, status}: PlanActionsProps) {
  const {t} = useTranslation('billing');
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const {getErrorMessage} = useApiErrors();
  const startTrial = useStartTrial(businessId);
  const isListed = useMyBusiness(businessId)?.status === 'approved';
  const [isUpgrading, setIsUpgrading] = useState(false);
  const pendingUpgrade =
    status.latest_upgrade?.status === 'pending' ? status.latest_upgrade : null;
  const upgradeLabel = t(
    status.plan === 'paid' ? 'upgrade.renew' : 'upgrade.action',
  );

  async function confirmTrial() {
    const isConfirmed = await confirm({
      title: t('trial.title'),
      message: t(isListed ? 'trial.message' : 'trial.unlistedMessage'),
      confirmLabel: t('trial.confirm'),
      icon: 'crown-outline',
    });
    if (isConfirmed) {
      startTrial.mutate(undefined, {
        onSuccess: () => showToast({message: t('trial.started')}),
        onError: error =>
          showToast({tone: 'warning', message: getErrorMessage(error)}),
      });
    }
  }

  return (
    <>
      {status.can_start_trial && (
        <Button
          label={t('trial.start', {count: status.trial_day_count})}
          icon="crown-outline"
          variant="reward"
          disabled={!isOnline}
          isLoading={startTrial.isPending}
          onPress={confirmTrial}
        />
      )}
      <Button
        label={pendingUpgrade ? t('upgrade.edit') : upgradeLabel}
        variant={
          status.can_start_trial || pendingUpgrade ? 'secondary' : 'primary'
        }
        disabled={!isOnline}
        onPress={() => setIsUpgrading(true)}
      />
      {isUpgrading && (
        <UpgradeSheet
          businessId={businessId}
          title={upgradeLabel}
          initialNote={status.latest_upgrade?.note ?? ''}
          onClose={() => setIsUpgrading(false)}
        />
      )}
    </>
  );
}
