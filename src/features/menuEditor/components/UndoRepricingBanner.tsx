import {useTranslation} from 'react-i18next';
import {type RepricingSummary, useUndoRepricing} from '../../../api/repricing';
import {useTimeZone} from '../../../api/useCityClock';
import {Banner} from '../../../components/Banner';
import {useConfirm} from '../../../components/ConfirmDialog';
import {useDeliveryToast} from '../../../components/useDeliveryToast';
import {useLanguage} from '../../../i18n/useLanguage';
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
  const showDeliveryToast = useDeliveryToast(t('repricing.undone'));
  const formatChange = usePercentChangeFormatter();
  const undoRepricing = useUndoRepricing();
  const date = formatDate(repricing.created_at, 'dayMonth', language, timeZone);

  async function undoAfterConfirmation() {
    const isConfirmed = await confirm({
      icon: 'undo-variant',
      title: t('repricing.undoTitle'),
      message: t('repricing.undoMessage'),
      confirmLabel: t('repricing.restore'),
    });
    if (isConfirmed) {
      await undoRepricing({businessId, id: repricing.id}, showDeliveryToast);
    }
  }

  return (
    <Banner
      icon="history"
      title={t('repricing.applied', {count: repricing.change_count})}
      message={`${formatChange(repricing.percent)} · ${date}`}
      action={{label: t('common:actions.undo'), onPress: undoAfterConfirmation}}
    />
  );
}
