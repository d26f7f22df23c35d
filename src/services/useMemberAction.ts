import {useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useRef} from 'react';

import {getAccountId} from './session';

let deferredAction: (() => void) | null = null;

/**
 * Returns a stable function that runs `action` for a member. A guest signs in
 * first, above the current screen, and `action` then gets the same arguments.
 */
export function useMemberAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): (...actionArguments: Arguments) => Promise<void> {
  const navigation = useNavigation();
  const latestAction = useRef(action);
  useLayoutEffect(() => {
    latestAction.current = action;
  });

  return useCallback(
    async (...actionArguments) => {
      const runAction = () => latestAction.current(...actionArguments);
      if (getAccountId()) {
        await runAction();
      } else {
        deferredAction = runAction;
        navigation.navigate('SignIn');
      }
    },
    [navigation],
  );
}

/** Call it when the sign-in screen closes: it runs or drops the deferred action. */
export function settleDeferredAction(): void {
  const action = deferredAction;
  deferredAction = null;
  if (getAccountId()) {
    action?.();
  }
}
