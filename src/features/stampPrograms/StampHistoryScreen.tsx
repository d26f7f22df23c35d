import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  type BusinessHistoryEntry,
  useCashierTotals,
  useStampHistory,
} from '../../api/stampHistory';
import {useCityDates} from '../../api/useCityDates';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {HistoryList} from '../../components/HistoryList';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StampEventBadge} from '../../components/StampEventBadge';
import {createStyles} from '../../theme/createStyles';
import {joinDetails} from '../../utils/text';

export function StampHistoryScreen({route}: ScreenProps<'StampHistory'>) {
  const {t} = useTranslation('stampPrograms');
  const {businessId} = route.params;
  const {formatTime} = useCityDates();
  const [staffId, setStaffId] = useState<string>();
  const historyQuery = useStampHistory(businessId, staffId);

  function renderEntry(entry: BusinessHistoryEntry) {
    const details = [
      formatTime(entry.created_at),
      entry.program_name,
      entry.staff_name,
    ];
    return (
      <ListRow
        title={entry.member_name || t('history.formerMember')}
        subtitle={joinDetails(details)}
        trailing={<StampEventBadge event={entry} />}
      />
    );
  }

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <HistoryList
        query={historyQuery}
        renderEntry={renderEntry}
        header={
          <CashierFilter
            businessId={businessId}
            staffId={staffId}
            onChange={setStaffId}
          />
        }
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

interface CashierFilterProps {
  businessId: string;
  staffId: string | undefined;
  onChange: (staffId: string | undefined) => void;
}

function CashierFilter({businessId, staffId, onChange}: CashierFilterProps) {
  const {t} = useTranslation('stampPrograms');
  const styles = useStyles();
  const totals = useCashierTotals(businessId).data;
  if (!totals?.cashiers.length) {
    return null;
  }
  const totalStampCount = totals.cashiers.reduce(
    (sum, cashier) => sum + cashier.stamp_count,
    0,
  );

  function formatCounts(stampCount: number, undoCount = 0) {
    const stamps = t('history.stamps', {count: stampCount});
    return undoCount > 0
      ? `${stamps} · ${t('history.undos', {count: undoCount})}`
      : stamps;
  }

  return (
    <View style={styles.filter}>
      <ListGroup title={t('history.totalsTitle', {count: totals.day_count})}>
        <ListRow
          icon="account-multiple"
          title={t('history.everyone')}
          subtitle={formatCounts(totalStampCount)}
          isSelected={staffId === undefined}
          onPress={() => onChange(undefined)}
        />
        {totals.cashiers.map(cashier => (
          <ListRow
            key={cashier.staff_id}
            leading={<Avatar name={cashier.staff_name} size={36} />}
            title={cashier.staff_name}
            subtitle={formatCounts(cashier.stamp_count, cashier.undo_count)}
            isSelected={staffId === cashier.staff_id}
            onPress={() => onChange(cashier.staff_id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  filter: {paddingBottom: spacing.sm},
}));
