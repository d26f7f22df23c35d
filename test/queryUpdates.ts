import {act} from '@testing-library/react-native';

/** Runs `updateCache` and resolves once the screens have rendered its result. */
export function applyQueryUpdate(updateCache: () => unknown): Promise<void> {
  return act(async () => {
    await updateCache();
    // React Query notifies its observers in a timer.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  });
}
