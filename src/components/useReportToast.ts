import {useTranslation} from 'react-i18next';
import type {DeliveryListener} from '../api/queuedWrites';
import {useToast} from './Toast';

/**
 * Returns a listener that thanks for a report with `sentMessage` once the server
 * has accepted it. `WriteFailureNotifier` shows the toast for a refused one.
 */
export function useReportToast(sentMessage: string): DeliveryListener {
  const {t} = useTranslation('pendingWrites');
  const showToast = useToast();
  return status => {
    if (status === 'sent') {
      showToast({tone: 'success', message: sentMessage});
    } else if (status === 'pending') {
      showToast({message: t('reportQueued')});
    }
  };
}
