import {useUpdateAccount} from '../api/account';
import {usePlatform} from '../platform/PlatformContext';
import {useMemberAction} from '../services/useMemberAction';

/** Returns a member action that sets `topic`. Subscribing also requests the notification permission. */
export function useSetSubscription(
  topic: 'contest_notify' | 'weekly_digest',
): (isSubscribed: boolean) => Promise<void> {
  const {permissions} = usePlatform();
  const updateAccount = useUpdateAccount();

  return useMemberAction(async (isSubscribed: boolean) => {
    await updateAccount({[topic]: isSubscribed});
    if (isSubscribed) {
      await permissions.request('notifications');
    }
  });
}
