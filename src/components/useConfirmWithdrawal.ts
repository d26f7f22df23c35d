import {useTranslation} from 'react-i18next';
import {useConfirm} from './ConfirmDialog';

/** Returns a function that asks whether to take a pledged `reward` out of the contest. */
export function useConfirmWithdrawal(): (reward: string) => Promise<boolean> {
  const {t} = useTranslation('contestPledges');
  const confirm = useConfirm();
  return reward =>
    confirm({
      title: t('withdraw.title', {reward}),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.action'),
      icon: 'gift-off-outline',
      isDestructive: true,
    });
}
