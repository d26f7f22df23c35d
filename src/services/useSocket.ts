import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';

import {
  isSocketConnected,
  subscribeToSocketMessages,
  subscribeToSocketStatus,
} from './socketClient';

/** Calls the latest `listener` for each message of `type` while mounted. */
export function useSocketMessage<Payload>(
  type: string,
  listener: (payload: Payload) => void,
): void {
  const handlePayload = useEffectEvent(listener);
  useEffect(
    () =>
      subscribeToSocketMessages<Payload>(type, payload =>
        handlePayload(payload),
      ),
    [type],
  );
}

export function useIsSocketConnected(): boolean {
  return useSyncExternalStore(subscribeToSocketStatus, isSocketConnected);
}
