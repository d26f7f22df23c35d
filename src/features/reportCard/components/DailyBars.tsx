import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTimeZone} from '../../../api/useCityClock';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {useLanguage} from '../../../i18n/useLanguage';
import {applyOpacity} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {type DateStyle, formatDate} from '../../../utils/cityTime';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
const MAX_LABELLED_DAY_COUNT = 7;
const MAX_LABEL_FONT_SCALE = 1.2;
/** Divided by the number of days, so that the gaps shrink with the bars. */
const TOTAL_GAP_WIDTH = 84;

interface DailyBarsProps {
  dates: string[];
  counts: number[];
}

/** One bar per day, with the busiest highlighted. A week labels each bar; a longer period, its ends. */
export function DailyBars({dates, counts}: DailyBarsProps) {
  const {t} = useTranslation('reportCard');
  const styles = useStyles();
  const language = useLanguage();
  const timeZone = useTimeZone();
  const {formatNumber} = useFormatters();
  const maxCount = Math.max(...counts);
  const busiestIndex = counts.lastIndexOf(maxCount);
  const isLabelled = dates.length <= MAX_LABELLED_DAY_COUNT;

  function formatDay(index: number, style: DateStyle): string {
    const date = dates[index];
    return date ? formatDate(date, style, language, timeZone) : '';
  }

  return (
    <View style={styles.chart}>
      <View
        aria-hidden={!isLabelled}
        style={[styles.bars, {gap: TOTAL_GAP_WIDTH / dates.length}]}>
        {counts.map((count, index) => (
          <View key={dates[index]} accessible style={styles.column}>
            {isLabelled && <BarLabel text={formatNumber(count)} />}
            <View
              style={[
                styles.bar,
                index === busiestIndex && styles.busiestBar,
                {
                  height: Math.max(
                    (count / maxCount) * CHART_HEIGHT,
                    MIN_BAR_HEIGHT,
                  ),
                },
              ]}
            />
            {isLabelled && <BarLabel text={formatDay(index, 'weekdayShort')} />}
          </View>
        ))}
      </View>
      {!isLabelled && (
        <>
          <View style={styles.axis}>
            <BarLabel text={formatDay(0, 'dayMonth')} />
            <BarLabel text={formatDay(dates.length - 1, 'dayMonth')} />
          </View>
          <Text variant="caption" color="textSecondary">
            {t('busiestDay', {
              date: formatDay(busiestIndex, 'weekdayDateLong'),
              total: formatNumber(maxCount),
            })}
          </Text>
        </>
      )}
    </View>
  );
}

function BarLabel({text}: {text: string}) {
  return (
    <Text
      variant="badge"
      weight="semibold"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  chart: {gap: spacing.xs},
  bars: {flexDirection: 'row', alignItems: 'flex-end'},
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bar: {
    alignSelf: 'stretch',
    borderRadius: radii.badge,
    backgroundColor: applyOpacity(colors.accent, 0.35),
  },
  busiestBar: {backgroundColor: colors.accent},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
}));
