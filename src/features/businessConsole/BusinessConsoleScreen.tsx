import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {businessKeys} from '../../api/businesses';
import {type MyBusiness, useMyBusinesses} from '../../api/myBusinesses';
import {BusinessHeading} from '../../components/BusinessHeading';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {BusinessSwitcher} from './components/BusinessSwitcher';
import {CashierGuide} from './components/CashierGuide';
import {ConsoleOverview} from './components/ConsoleOverview';
import {ExitButton} from './components/ExitButton';
import {ScannerCard} from './components/ScannerCard';
import {StatusNotice} from './components/StatusNotice';

/** A suspended business still hands over the rewards that members have earned. */
function hasCustomers({status}: MyBusiness): boolean {
  return status === 'approved' || status === 'suspended';
}

export function BusinessConsoleScreen({
  route,
  navigation,
}: ScreenProps<'BusinessConsole'>) {
  const {t} = useTranslation(['businessConsole', 'team']);
  const {businessId} = route.params;
  const queryClient = useQueryClient();
  const query = useMyBusinesses();
  const businesses = query.data?.businesses ?? [];
  const business = businesses.find(({id}) => id === businessId);
  // Only a current list proves that the member is not in the team: a cached one may predate them.
  const isMembershipKnown =
    Boolean(business) || (query.isSuccess && !query.isFetching);

  function refreshConsole() {
    return Promise.all([
      query.refetch(),
      queryClient.refetchQueries({queryKey: businessKeys.summary(businessId)}),
    ]);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={business && t(`team:roles.${business.role}`)}
      scrollKey={businessId}
      onRefresh={refreshConsole}
      actions={
        business?.status === 'approved' && (
          <IconButton
            icon="eye-outline"
            label={t('viewVenue')}
            onPress={() => navigation.navigate('Venue', {venueId: businessId})}
          />
        )
      }>
      <OfflineBanner />
      <QueryBoundary
        query={{...query, data: isMembershipKnown ? query.data : undefined}}>
        {() =>
          business ? (
            <>
              <BusinessHeading
                business={business}
                action={
                  <BusinessSwitcher
                    businesses={businesses}
                    selectedId={businessId}
                    onSelect={id => navigation.setParams({businessId: id})}
                  />
                }
              />
              <StatusNotice business={business} />
              {hasCustomers(business) && (
                <ScannerCard
                  canStamp={business.status === 'approved'}
                  onPress={() => navigation.navigate('Cashier', {businessId})}
                />
              )}
              {business.role === 'cashier' ? (
                <CashierGuide />
              ) : (
                <ConsoleOverview business={business} />
              )}
              <ExitButton
                business={business}
                kind={
                  business.role === 'owner' && !hasCustomers(business)
                    ? 'withdraw'
                    : 'leave'
                }
              />
            </>
          ) : (
            <EmptyState
              icon="lock-outline"
              tone="neutral"
              title={t('deniedTitle')}
              message={t('errors.not_team_member')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
