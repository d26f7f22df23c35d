import {useTranslation} from 'react-i18next';

import {useAccount} from '../../../api/account';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {useSetSubscription} from '../../../components/useSetSubscription';

export function SubscriptionSwitch() {
  const {t} = useTranslation('weeklyPicks');
  const account = useAccount().data;
  const setSubscription = useSetSubscription('weekly_digest');

  return (
    <ListGroup>
      <SwitchRow
        icon="bell-ring-outline"
        title={t('subscribe.title')}
        subtitle={t('subscribe.subtitle')}
        value={account?.weekly_digest ?? false}
        onValueChange={setSubscription}
      />
    </ListGroup>
  );
}
