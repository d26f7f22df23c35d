import {useTranslation} from 'react-i18next';
import type {DeliveryListener} from '../api/queuedWrites';
import {useDeliveryToast} from './useDeliveryToast';

/** Returns a listener that thanks for a report with `sentMessage`, or says that it waits. */
export function useReportToast(sentMessage: string): DeliveryListener {
  const {t} = useTranslation('pendingWrites');
  return useDeliveryToast(sentMessage, t('reportQueued'));
}
