import {useTranslation} from 'react-i18next';

import {useAccount} from '../../api/account';
import {useMyBusinesses} from '../../api/myBusinesses';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useIsMember} from '../../store/sessionSlice';
import {AccountCard} from './components/AccountCard';
import {BusinessList} from './components/BusinessList';
import {GuestCard} from './components/GuestCard';
import {InvitationCard} from './components/InvitationCard';
import {PendingWritesRow} from './components/PendingWritesRow';
import {SignOutRow} from './components/SignOutRow';

export function ProfileScreen({navigation}: ScreenProps<'Profile'>) {
  const {t} = useTranslation('profile');
  const isMember = useIsMember();
  const accountQuery = useAccount();
  const businessesQuery = useMyBusinesses();
  const refreshProfile = () =>
    Promise.all([accountQuery.refetch(), businessesQuery.refetch()]);

  return (
    <Screen
      title={t('title')}
      onRefresh={isMember ? refreshProfile : undefined}>
      <OfflineBanner />
      {isMember ? (
        <QueryBoundary
          query={accountQuery}
          skeleton={<Skeleton height={100} radius={24} />}>
          {account => <AccountCard account={account} />}
        </QueryBoundary>
      ) : (
        <GuestCard />
      )}
      {businessesQuery.data?.invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {accountQuery.data?.role === 'admin' && (
        <ListGroup>
          <ListRow
            icon="shield-star-outline"
            tone="reward"
            title={t('editorConsole')}
            subtitle={t('editorConsoleHint')}
            onPress={() => navigation.navigate('AdminConsole')}
          />
        </ListGroup>
      )}

      <ListGroup>
        {isMember && (
          <ListRow
            icon="heart-outline"
            title={t('favourites')}
            onPress={() => navigation.navigate('Favourites')}
          />
        )}
        {isMember && (
          <ListRow
            icon="bell-outline"
            title={t('notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        {isMember && <PendingWritesRow />}
        <ListRow
          icon="cog-outline"
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>

      <BusinessList query={businessesQuery} />
      {isMember && <SignOutRow />}
    </Screen>
  );
}
