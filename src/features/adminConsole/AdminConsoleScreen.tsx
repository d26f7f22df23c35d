import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type AdminSummary, useAdminSummary} from '../../api/adminConsole';
import {useCity} from '../../api/city';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';

const LINK_GROUPS = [
  {
    name: 'queues',
    links: [
      {
        route: 'AdminBusinesses',
        icon: 'storefront-outline',
        countName: 'pending_business_count',
      },
      {
        route: 'AdminUpgrades',
        icon: 'crown-outline',
        countName: 'pending_upgrade_count',
      },
      {
        route: 'AdminModeration',
        icon: 'flag-outline',
        countName: 'pending_report_count',
      },
    ],
  },
  {
    name: 'content',
    links: [
      {route: 'AdminPlaces', icon: 'bank-outline'},
      {route: 'AdminEvents', icon: 'calendar-star'},
      {route: 'AdminGuides', icon: 'map-legend'},
      {route: 'AdminContests', icon: 'trophy-outline'},
      {route: 'AdminWeeklyPicks', icon: 'star-four-points-outline'},
    ],
  },
  {name: 'history', links: [{route: 'AdminAuditLog', icon: 'history'}]},
] as const;

export function AdminConsoleScreen({navigation}: ScreenProps<'AdminConsole'>) {
  const {t} = useTranslation('adminConsole');
  const city = useCity().data;
  const query = useAdminSummary(useIsFocused());

  return (
    <Screen title={t('title')} subtitle={city?.name} onRefresh={query.refetch}>
      <OfflineBanner />
      <QueryBoundary query={query}>
        {summary => (
          <>
            <QueueBanner summary={summary} />
            {LINK_GROUPS.map(({name, links}) => (
              <ListGroup key={name} title={t(`groups.${name}`)}>
                {links.map(link => (
                  <ListRow
                    key={link.route}
                    icon={link.icon}
                    title={t(`links.${link.route}`)}
                    trailing={
                      'countName' in link && (
                        <PendingBadge count={summary[link.countName]} />
                      )
                    }
                    onPress={() => navigation.navigate(link.route)}
                  />
                ))}
              </ListGroup>
            ))}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function QueueBanner({summary}: {summary: AdminSummary}) {
  const {t} = useTranslation('adminConsole');
  const count = Object.values(summary).reduce(
    (total, queueSize) => total + queueSize,
    0,
  );
  return count > 0 ? (
    <Banner
      tone="accent"
      icon="inbox-full-outline"
      title={t('waiting', {count})}
      message={t('waitingMessage')}
    />
  ) : (
    <Banner
      tone="success"
      title={t('clearTitle')}
      message={t('clearMessage')}
    />
  );
}

function PendingBadge({count}: {count: number}) {
  const {t} = useTranslation('adminConsole');
  return (
    count > 0 && (
      <View>
        <Badge label={t('pendingCount', {count})} tone="warning" />
      </View>
    )
  );
}
