import {useTranslation} from 'react-i18next';
import {usePlanStatus} from '../../api/billing';
import {useBusinessName} from '../../api/businesses';
import {Banner} from '../../components/Banner';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CurrentPlanCard} from './components/CurrentPlanCard';
import {PlanActions} from './components/PlanActions';
import {PlanComparison} from './components/PlanComparison';

export function PlanScreen({route, navigation}: ScreenProps<'Plan'>) {
  const {t} = useTranslation('billing');
  const {businessId} = route.params;
  const businessName = useBusinessName(businessId);
  const query = usePlanStatus(businessId);
  const programChoiceAction = {
    label: t('fallback.action'),
    onPress: () => navigation.navigate('StampPrograms', {businessId}),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={businessName}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <PlanActions businessId={businessId} status={query.data} />
        )
      }>
      <OfflineBanner message={t('offline')} />
      <QueryBoundary query={query}>
        {status => (
          <>
            <CurrentPlanCard status={status} />
            {status.latest_upgrade?.status === 'pending' && (
              <Banner
                tone="accent"
                icon="email-fast-outline"
                title={t('upgrade.pendingTitle')}
                message={t('upgrade.explanation')}
              />
            )}
            {status.latest_upgrade?.status === 'declined' && (
              <Banner
                tone="warning"
                title={t('upgrade.declinedTitle')}
                message={status.latest_upgrade.decline_reason}
              />
            )}
            <PlanComparison status={status} />
            {status.plan !== 'free' && (
              <Banner
                tone="neutral"
                title={t('fallback.title')}
                message={t('fallback.message')}
                action={
                  status.stamp_programs.used_count > 1
                    ? programChoiceAction
                    : undefined
                }
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
