import {useTranslation} from 'react-i18next';
import {type RepricingSummary, useUndoRepricing} from '../../../api/menuEditor';
import {useTimeZone} from '../../../api/useCityClock';
import {Banner} from '../../../components/Banner';
import {useConfirm} from '../../../components/ConfirmDialog';
import {useToast} from '../../../components/Toast';
import {useLanguage} from '../../../i18n/useLanguage';
import {useApiErrors} from '../../../services/useApiErrors';
import {formatDate} from '../../../utils/cityTime';
import {usePercentChangeFormatter} from '../usePercentChangeFormatter';

interface UndoRepricingBannerProps {
  businessId: string;
  repricing: RepricingSummary;
}

export function UndoRepricingBanner({
  businessId,
  repricing,
}: UndoRepricingBannerProps) {
  const {t} = useTranslation(['menuEditor', 'common']);
  const language = useLanguage();
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatChange = usePercentChangeFormatter();
  const {getErrorMessage} = useApiErrors();
  const undoRepricing = useUndoRepricing(businessId);
  const date = formatDate(repricing.created_at, 'dayMonth', language, timeZone);

  async function undoAfterConfirmation() {
    const isConfirmed = await confirm({
      icon: 'undo-variant',
      title: t('repricing.undoTitle'),
      message: t('repricing.undoMessage'),
      confirmLabel: t('repricing.restore'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const {restored_count: count, skipped_count: skippedCount} =
        await undoRepricing.mutateAsync(repricing.id);
      const message =
        skippedCount > 0
          ? t('repricing.undoneWithSkipped', {count, skippedCount})
          : t('repricing.undone', {count});
      showToast({tone: 'success', message});
    } catch (error) {
      showToast({tone: 'warning', message: getErrorMessage(error)});
    }
  }

  return (
    <Banner
      icon="history"
      title={t('repricing.applied', {count: repricing.change_count})}
      message={`${formatChange(repricing.percent)} · ${date}`}
      action={
        undoRepricing.isPending
          ? undefined
          : {label: t('common:actions.undo'), onPress: undoAfterConfirmation}
      }
    />
  );
}
