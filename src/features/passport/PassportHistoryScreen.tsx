import {useTranslation} from 'react-i18next';
import {
  type PassportHistoryEntry,
  usePassportHistory,
} from '../../api/passport';
import {useCityDates} from '../../api/useCityDates';
import {EmptyState} from '../../components/EmptyState';
import {HistoryList} from '../../components/HistoryList';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StampEventBadge} from '../../components/StampEventBadge';
import {VenuePhoto} from '../../components/VenuePhoto';

export function PassportHistoryScreen({
  navigation,
}: ScreenProps<'PassportHistory'>) {
  const {t} = useTranslation('passport');
  const {formatTime} = useCityDates();
  const historyQuery = usePassportHistory();

  function renderEntry(entry: PassportHistoryEntry) {
    const {voucher_id: voucherId} = entry;
    const time = formatTime(entry.created_at);
    return (
      <ListRow
        leading={<VenuePhoto venue={entry.venue} size={40} />}
        title={entry.venue.name}
        subtitle={voucherId ? `${time} · ${entry.reward}` : time}
        trailing={<StampEventBadge event={entry} />}
        onPress={
          voucherId
            ? () => navigation.navigate('Voucher', {voucherId})
            : undefined
        }
      />
    );
  }

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <HistoryList
        query={historyQuery}
        renderEntry={renderEntry}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('cards.emptyAction'),
              onPress: () =>
                navigation.navigate('Tabs', {screen: 'Nearby'}, {pop: true}),
            }}
          />
        }
      />
    </Screen>
  );
}
