import {useTranslation} from 'react-i18next';
import {usePledgeSeasons} from '../../api/contestPledges';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {PledgeSeasonCard} from './components/PledgeSeasonCard';
import {SponsorshipSteps} from './components/SponsorshipSteps';

export function ContestPledgesScreen({
  route,
  navigation,
}: ScreenProps<'ContestPledges'>) {
  const {t} = useTranslation('contestPledges');
  const {businessId} = route.params;
  const seasonsQuery = usePledgeSeasons(businessId);
  const hasPledge = seasonsQuery.data?.seasons.some(
    ({pledges}) => pledges.length > 0,
  );

  return (
    <Screen
      title={t('title')}
      subtitle={seasonsQuery.data?.venue.name}
      onRefresh={seasonsQuery.refetch}
      footer={
        hasPledge && (
          <Button
            variant="secondary"
            icon="qrcode-scan"
            label={t('scan')}
            onPress={() => navigation.navigate('Cashier', {businessId})}
          />
        )
      }>
      <OfflineBanner />
      <QueryBoundary query={seasonsQuery}>
        {({seasons, venue, is_listed: isListed}) =>
          seasons.length === 0 ? (
            <EmptyState
              icon="trophy-outline"
              tone="reward"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <>
              <SponsorshipSteps />
              {!isListed && (
                <Banner
                  tone="warning"
                  message={t('errors.pledge_business_unlisted')}
                />
              )}
              {seasons.map(season => (
                <PledgeSeasonCard
                  key={season.id}
                  season={season}
                  venue={venue}
                  isListed={isListed}
                />
              ))}
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
