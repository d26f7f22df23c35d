import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportCard} from '../../../api/reportCard';
import type {TapMetric} from '../../../api/taps';
import {useCityDates} from '../../../api/useCityDates';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {IconLabel} from '../../../components/IconLabel';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {useChangeBadge} from '../useChangeBadge';
import {DailyBars} from './DailyBars';

const metricIcons = {
  profile_view: 'eye-outline',
  menu_open: 'book-open-variant',
  directions: 'directions',
  call: 'phone-outline',
  ask: 'message-text-outline',
} as const;

interface TapSectionProps {
  report: ReportCard;
  metric: TapMetric;
  onMetricChange: (metric: TapMetric) => void;
}

/** The chart of `metric` above a tile for each other metric. A tile moves its metric to the chart. */
export function TapSection({report, metric, onMetricChange}: TapSectionProps) {
  const {t} = useTranslation('reportCard');
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const {formatDayRange} = useCityDates();
  const getChangeBadge = useChangeBadge();
  const charted = report.taps.find(counts => counts.metric === metric);
  if (!charted) {
    return null;
  }
  const badge = getChangeBadge(charted);
  const [firstDate] = report.dates;
  const lastDate = report.dates.at(-1);

  return (
    <View style={styles.section}>
      <Card testID="tap-chart" style={styles.chart}>
        <View>
          <View style={styles.heading}>
            <Text role="heading" variant="overline">
              {t(`metrics.${metric}`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {firstDate && lastDate && formatDayRange(firstDate, lastDate)}
            </Text>
          </View>
          <View style={styles.total}>
            <Text variant="screenTitle">{formatNumber(charted.total)}</Text>
            {badge && (
              <View>
                <Badge {...badge} />
              </View>
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {t('previousTotal', {
              count: report.dates.length,
              total: formatNumber(charted.previous_total),
            })}
          </Text>
        </View>
        {charted.total > 0 ? (
          <DailyBars dates={report.dates} counts={charted.daily_counts} />
        ) : (
          <Text color="textSecondary">{t('noTaps')}</Text>
        )}
        <Divider />
        <IconLabel
          icon="clock-outline"
          label={t('todayCount', {total: formatNumber(charted.today_count)})}
        />
      </Card>
      <View style={styles.tiles}>
        {report.taps
          .filter(counts => counts !== charted)
          .map(counts => (
            <StatTile
              key={counts.metric}
              icon={metricIcons[counts.metric]}
              label={t(`metrics.${counts.metric}`)}
              value={formatNumber(counts.total)}
              badge={getChangeBadge(counts)}
              onPress={() => onMetricChange(counts.metric)}
            />
          ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.md},
  chart: {gap: spacing.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
}));
