import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import type {Offer} from '../orderEstimate';
import {OfferStepper} from './OfferStepper';

/** Below this width in text units, a label and a price do not share a line. */
const MIN_SINGLE_LINE_WIDTH = 280;

interface OfferRowProps {
  venueId: string;
  offer: Offer;
  label: string;
  unavailableLabel: string;
  /** Badges beside the label. */
  inlineBadges?: ReactNode;
  /** Badges on their own line, at the card's full width. */
  badges?: ReactNode;
}

/** A price with its quantity control. */
export function OfferRow({
  venueId,
  offer,
  label,
  unavailableLabel,
  inlineBadges,
  badges,
}: OfferRowProps) {
  const {formatPrice} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const color = offer.isAvailable ? 'text' : 'textSecondary';

  const labelText = Boolean(label) && (
    <Text variant="label" color={color} style={styles.shrinkingText}>
      {label}
    </Text>
  );
  const price = (
    <Text
      variant="button"
      color={color}
      style={!offer.isAvailable && styles.unavailablePrice}>
      {formatPrice(offer.priceKurus)}
    </Text>
  );
  const control = (
    <View style={styles.control}>
      {offer.isAvailable ? (
        <OfferStepper venueId={venueId} offer={offer} />
      ) : (
        <Badge label={unavailableLabel} style={styles.unavailable} />
      )}
    </View>
  );

  if (isStacked) {
    return (
      <View style={styles.stack}>
        <View style={[styles.badges, styles.stackedLabels]}>
          {labelText}
          {inlineBadges}
          {badges}
        </View>
        <View style={styles.row}>
          {price}
          {control}
        </View>
      </View>
    );
  }
  const hasLabels = Boolean(label || inlineBadges);
  return (
    <View>
      <View style={styles.row}>
        {hasLabels ? (
          <View style={[styles.badges, styles.labels]}>
            {labelText}
            {inlineBadges}
          </View>
        ) : (
          price
        )}
        <View style={styles.purchase}>
          {hasLabels && price}
          {control}
        </View>
      </View>
      {badges ? <View style={styles.badges}>{badges}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {paddingTop: 8},
  stackedLabels: {columnGap: 8},
  row: {
    justifyContent: 'space-between',
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    paddingBottom: 4,
  },
  labels: {flexGrow: 1, flexBasis: 84, columnGap: 6, paddingTop: 4},
  purchase: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
  },
  // As wide as an expanded stepper, so that the price stays still.
  control: {minWidth: 96, alignItems: 'flex-end', marginRight: -4},
  unavailable: {marginRight: 4},
  unavailablePrice: {textDecorationLine: 'line-through'},
  shrinkingText: {flexShrink: 1},
});
