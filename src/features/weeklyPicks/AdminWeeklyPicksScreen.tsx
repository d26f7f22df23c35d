import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePinSchedule} from '../../api/weeklyPicks';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {PinListEditor} from './components/PinListEditor';

const WEEK_NAMES = ['thisWeek', 'nextWeek'] as const;

export function AdminWeeklyPicksScreen({
  navigation,
}: ScreenProps<'AdminWeeklyPicks'>) {
  const {t} = useTranslation('weeklyPicks');
  const query = usePinSchedule();
  const [weekName, setWeekName] =
    useState<(typeof WEEK_NAMES)[number]>('thisWeek');

  return (
    <Screen
      title={t('title')}
      subtitle={
        query.data &&
        t('admin.subscriberCount', {count: query.data.subscriber_count})
      }
      actions={
        <IconButton
          icon="eye-outline"
          label={t('admin.preview')}
          onPress={() => navigation.navigate('WeeklyPicks')}
        />
      }
      onRefresh={query.refetch}>
      <OfflineBanner />
      <QueryBoundary query={query}>
        {({weeks}) => {
          const pinList = weeks[WEEK_NAMES.indexOf(weekName)];
          return (
            <>
              <SegmentedControl
                aria-label={t('admin.weekLabel')}
                options={WEEK_NAMES.map(value => ({
                  value,
                  label: t(`admin.${value}`),
                }))}
                value={weekName}
                onChange={setWeekName}
              />
              <Banner tone="neutral" message={t('admin.explanation')} />
              {pinList && <PinListEditor pinList={pinList} />}
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
