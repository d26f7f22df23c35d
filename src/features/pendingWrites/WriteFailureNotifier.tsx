import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '../../components/Toast';
import {subscribeToState} from '../../store/store';
import type {QueuedWrite} from '../../store/writeQueueSlice';

/** Reports a queued write that fails, on whatever screen is open by then. */
export function WriteFailureNotifier() {
  const {t} = useTranslation('pendingWrites');
  const navigation = useNavigation();
  const showToast = useToast();

  const reportFailure = useEffectEvent(({description}: QueuedWrite) =>
    showToast({
      tone: 'warning',
      message: t('failureToast', {description}),
      action: {
        label: t('review'),
        onPress: () => navigation.navigate('PendingWrites'),
      },
    }),
  );

  useEffect(
    () =>
      subscribeToState(
        state => state.writeQueue.writes,
        (writes, previousWrites) => {
          const failedWrite = writes.find(
            write =>
              write.status === 'failed' &&
              !previousWrites.some(
                ({id, status}) => id === write.id && status === 'failed',
              ),
          );
          if (failedWrite) {
            reportFailure(failedWrite);
          }
        },
      ),
    [],
  );

  return null;
}
