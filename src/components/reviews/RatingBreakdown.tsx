import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../i18n/useFormatters';
import {createStyles} from '../../theme/createStyles';
import {Card} from '../Card';
import {ProgressBar} from '../ProgressBar';
import {RatingStars} from '../RatingStars';
import {Text} from '../Text';

/**
 * The average beside one bar per star. `starCounts` runs from one star to five.
 * Renders nothing without reviews.
 */
export function RatingBreakdown({starCounts}: {starCounts: number[]}) {
  const {t} = useTranslation(['reviews', 'common']);
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const rows = starCounts.map((count, index) => ({stars: index + 1, count}));
  const reviewCount = rows.reduce((sum, row) => sum + row.count, 0);
  if (reviewCount === 0) {
    return null;
  }
  const average =
    rows.reduce((sum, row) => sum + row.stars * row.count, 0) / reviewCount;

  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <Text variant="screenTitle">{formatNumber(average, 1)}</Text>
        <RatingStars rating={average} />
        <Text variant="caption" color="textSecondary">
          {t('count', {count: reviewCount})}
        </Text>
      </View>
      <View style={styles.bars}>
        {rows.reverse().map(({stars, count}) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${t('common:rating.stars', {count: stars})}: ${t('count', {count})}`}
            style={styles.row}>
            <Text variant="badge" color="textSecondary" style={styles.digit}>
              {stars}
            </Text>
            <ProgressBar
              progress={count / reviewCount}
              color="rewardFill"
              height={8}
              style={styles.bar}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  average: {alignItems: 'center', gap: 2},
  bars: {flexGrow: 1, flexBasis: 120, gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  digit: {fontVariant: ['tabular-nums']},
  bar: {flex: 1},
}));
