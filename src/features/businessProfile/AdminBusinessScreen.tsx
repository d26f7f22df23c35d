import {useTranslation} from 'react-i18next';
import {useAdminBusiness} from '../../api/adminBusinesses';
import {Banner} from '../../components/Banner';
import {BusinessHeading} from '../../components/BusinessHeading';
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
      title={t('detailTitle')}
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
            <BusinessHeading
              business={{...business, cover: business.photos[0] ?? null}}
            />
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
