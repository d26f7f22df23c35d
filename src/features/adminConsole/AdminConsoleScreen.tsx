import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAdminSummary} from '../../api/adminConsole';
import {useCity} from '../../api/city';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {QueueCard} from './components/QueueCard';

const CONTENT_LINKS = [
  {route: 'AdminPlaces', icon: 'bank-outline'},
  {route: 'AdminEvents', icon: 'calendar-star'},
  {route: 'AdminGuides', icon: 'map-legend'},
  {route: 'AdminContests', icon: 'trophy-outline'},
  {route: 'AdminWeeklyPicks', icon: 'star-four-points-outline'},
] as const;

export function AdminConsoleScreen({navigation}: ScreenProps<'AdminConsole'>) {
  const {t} = useTranslation('adminConsole');
  const city = useCity().data;
  const query = useAdminSummary(useIsFocused());

  return (
    <Screen
      title={t('title')}
      subtitle={city?.name}
      onRefresh={query.refetch}
      actions={
        query.data && (
          <IconButton
            icon="history"
            label={t('links.AdminAuditLog')}
            onPress={() => navigation.navigate('AdminAuditLog')}
          />
        )
      }>
      <OfflineBanner />
      <QueryBoundary query={query}>
        {summary => (
          <>
            <QueueCard summary={summary} />
            <ListGroup title={t('contentTitle')}>
              {CONTENT_LINKS.map(({route, icon}) => (
                <ListRow
                  key={route}
                  icon={icon}
                  title={t(`links.${route}`)}
                  subtitle={t(`linkHints.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
