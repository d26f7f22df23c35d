import {useTranslation} from 'react-i18next';

import {useCity} from '../../api/city';
import {useWeekFormatter} from '../../api/useWeekFormatter';
import {useWeeklyPicks} from '../../api/weeklyPicks';
import {DetailBoundary} from '../../components/DetailBoundary';
import {DetailLayout} from '../../components/DetailLayout';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {CoverMosaic} from './components/CoverMosaic';
import {PickSection} from './components/PickSection';
import {SubscriptionSwitch} from './components/SubscriptionSwitch';

const SECTION_TYPES = ['event', 'campaign', 'venue'] as const;

export function WeeklyPicksScreen() {
  const {t} = useTranslation('weeklyPicks');
  const query = useWeeklyPicks();
  const city = useCity().data;
  const formatWeek = useWeekFormatter();

  if (query.data?.picks.length === 0) {
    return (
      <Screen title={t('title')} onRefresh={query.refetch}>
        <EmptyState
          icon="star-four-points-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
        <SubscriptionSwitch />
      </Screen>
    );
  }

  return (
    <DetailBoundary query={query} title={t('title')}>
      {({week_start, picks}) => (
        <DetailLayout
          title={t('title')}
          overline={formatWeek(week_start)}
          summary={
            city && (
              <Text color="textSecondary">
                {t('introduction', {city: city.name})}
              </Text>
            )
          }
          banner={<CoverMosaic targets={picks.map(pick => pick.target)} />}
          onRefresh={query.refetch}>
          <OfflineBanner />
          <SubscriptionSwitch />
          <PickSection
            title={t('sections.pinned')}
            picks={picks.filter(pick => pick.is_pinned)}
          />
          {SECTION_TYPES.map(type => (
            <PickSection
              key={type}
              title={t(`sections.${type}`)}
              picks={picks.filter(
                pick => !pick.is_pinned && pick.target.type === type,
              )}
            />
          ))}
        </DetailLayout>
      )}
    </DetailBoundary>
  );
}
