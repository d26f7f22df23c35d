import {useTranslation} from 'react-i18next';

import {useAccount, useUpdateAccount} from '../../api/account';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {usePermission} from '../../services/usePermission';
import {PermissionBanner} from './components/PermissionBanner';

const TOPICS = [
  {name: 'notify_email', icon: 'storefront-outline'},
  {name: 'weekly_digest', icon: 'star-four-points-outline'},
  {name: 'contest_notify', icon: 'trophy-outline'},
] as const;

export function NotificationSettingsScreen() {
  const {t} = useTranslation('notifications');
  const query = useAccount();
  const updateAccount = useUpdateAccount();
  const permission = usePermission('notifications');
  const isGranted = permission.status === 'granted';

  return (
    <Screen title={t('settings.title')}>
      <OfflineBanner />
      <QueryBoundary query={query}>
        {account => (
          <>
            <PermissionBanner permission={permission} />
            {(isGranted || permission.status === 'denied') && (
              <ListGroup
                title={t('settings.phone')}
                footnote={t('settings.phoneFootnote')}>
                <ListRow
                  icon={isGranted ? 'bell-ring-outline' : 'bell-off-outline'}
                  tone={isGranted ? 'success' : 'neutral'}
                  title={t(
                    isGranted ? 'settings.phoneOn' : 'settings.phoneOff',
                  )}
                  subtitle={t('settings.openSettings')}
                  onPress={permission.openSettings}
                />
              </ListGroup>
            )}
            <ListGroup
              title={t('settings.topics')}
              footnote={t('settings.topicsFootnote', {email: account.email})}>
              {TOPICS.map(({name, icon}) => (
                <SwitchRow
                  key={name}
                  icon={icon}
                  title={t(`topics.${name}.title`)}
                  subtitle={t(`topics.${name}.subtitle`)}
                  value={account[name]}
                  onValueChange={value => updateAccount({[name]: value})}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
