import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Schemas} from '../../../api/client';
import {InlineIcon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';

/** Fits three digits, so that the old and the new prices form two columns. */
const PRICE_COLUMN_WIDTH = 48;
const MIN_NAME_WIDTH = 88;

interface PriceChangeRowProps {
  change: Schemas['PriceChange'];
  isFirst: boolean;
  isLast: boolean;
}

/** A row of a virtualised list. Together the rows are drawn as one card. */
export function PriceChangeRow({change, isFirst, isLast}: PriceChangeRowProps) {
  const {t} = useTranslation('menu');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const {formatPrice} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const priceColumn = {minWidth: PRICE_COLUMN_WIDTH * fontScale};
  const detail = change.is_combo ? t('combos') : change.size_label;

  return (
    <View
      accessible
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}>
      <View style={[styles.names, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
        <Text weight="semibold">{change.name}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.prices}>
        <Text color="textSecondary" style={styles.oldPrice}>
          {formatPrice(change.old_price_kurus)}
        </Text>
        <InlineIcon name="arrow-right" size={16} color="textSecondary" />
        <Text
          variant="cardTitle"
          color="accent"
          align="right"
          style={!isTextLarge && priceColumn}>
          {formatPrice(change.new_price_kurus)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  names: {flexGrow: 1, flexShrink: 1},
  prices: {flexDirection: 'row', alignItems: 'center', gap: 6},
  oldPrice: {textDecorationLine: 'line-through'},
}));
