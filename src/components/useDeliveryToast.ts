import {useTranslation} from 'react-i18next';
import type {DeliveryListener} from '../api/queuedWrites';
import {useToast} from './Toast';

/**
 * Returns a listener that shows `sentMessage` once the server has accepted a write,
 * and `queuedMessage` if it has to wait. `WriteFailureNotifier` reports a refusal.
 */
export function useDeliveryToast(
  sentMessage: string,
  queuedMessage?: string,
): DeliveryListener {
  const {t} = useTranslation('pendingWrites');
  const showToast = useToast();
  return status => {
    if (status === 'sent') {
      showToast({tone: 'success', message: sentMessage});
    } else if (status === 'pending') {
      showToast({message: queuedMessage ?? t('queued')});
    }
  };
}
