import {useTranslation} from 'react-i18next';
import {useAdminBusiness} from '../../api/adminBusinesses';
import {Banner} from '../../components/Banner';
import {BusinessBadges} from '../../components/BusinessBadges';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {DecisionActions} from './components/DecisionActions';
import {OwnerList} from './components/OwnerList';
import {ProfilePreview} from './components/ProfilePreview';
import {SubscriptionRow} from './components/SubscriptionRow';

export function AdminBusinessScreen({
  route,
  navigation,
}: ScreenProps<'AdminBusiness'>) {
  const {t} = useTranslation(['adminBusinesses', 'businessConsole']);
  const {businessId} = route.params;
  const query = useAdminBusiness(businessId);

  return (
    <Screen
      title={query.data?.name ?? t('title')}
      onRefresh={query.refetch}
      actions={
        query.data && (
          <IconButton
            icon="pencil-outline"
            label={t('businessConsole:editProfile')}
            onPress={() =>
              navigation.navigate('AdminVenueEditor', {businessId})
            }
          />
        )
      }
      footer={query.data && <DecisionActions business={query.data} />}>
      <OfflineBanner />
      <QueryBoundary query={query}>
        {business => (
          <>
            <BusinessBadges status={business.status} plan={business.plan} />
            {Boolean(business.status_reason) && (
              <Banner
                tone="warning"
                title={t('businessConsole:editorNote')}
                message={business.status_reason}
              />
            )}
            <OwnerList business={business} />
            {business.status === 'approved' && (
              <SubscriptionRow business={business} />
            )}
            <ProfilePreview profile={business} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
