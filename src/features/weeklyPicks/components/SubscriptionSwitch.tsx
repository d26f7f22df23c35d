import {useTranslation} from 'react-i18next';

import {useAccount, useUpdateAccount} from '../../../api/account';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {usePlatform} from '../../../platform/PlatformContext';
import {useMemberAction} from '../../../services/useMemberAction';

export function SubscriptionSwitch() {
  const {t} = useTranslation('weeklyPicks');
  const {permissions} = usePlatform();
  const account = useAccount().data;
  const updateAccount = useUpdateAccount();

  const changeSubscription = useMemberAction(async (isSubscribed: boolean) => {
    await updateAccount({weekly_digest: isSubscribed});
    if (isSubscribed) {
      await permissions.request('notifications');
    }
  });

  return (
    <ListGroup>
      <SwitchRow
        icon="bell-ring-outline"
        title={t('subscribe.title')}
        subtitle={t('subscribe.subtitle')}
        value={account?.weekly_digest ?? false}
        onValueChange={changeSubscription}
      />
    </ListGroup>
  );
}
