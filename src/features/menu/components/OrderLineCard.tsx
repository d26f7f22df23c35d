import {StyleSheet, View} from 'react-native';
import {AllergenBadges} from '../../../components/AllergenBadges';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {useAppSelector} from '../../../store/hooks';
import type {EstimatedLine} from '../orderEstimate';
import {OfferStepper} from './OfferStepper';

interface OrderLineCardProps {
  venueId: string;
  line: EstimatedLine;
}

/** In type large enough for staff to read across the table. */
export function OrderLineCard({venueId, line}: OrderLineCardProps) {
  const {formatPrice} = useFormatters();
  const {offer, quantity} = line;
  const hasExclusions = useAppSelector(
    state => state.preferences.allergenExclusions.length > 0,
  );

  return (
    <Card style={styles.card}>
      <View accessible style={styles.names}>
        <Text variant="detailTitle" color="accent">
          {`${quantity}×`}
        </Text>
        <View style={styles.fill}>
          <Text variant="detailTitle">{offer.title}</Text>
          {Boolean(offer.detail) && (
            <Text variant="section" weight="semibold" color="textSecondary">
              {offer.detail}
            </Text>
          )}
        </View>
      </View>
      {hasExclusions && offer.allergens?.length !== 0 && (
        <View style={styles.allergens}>
          <AllergenBadges
            allergens={offer.allergens}
            declaredAllergens={offer.declaredAllergens}
          />
        </View>
      )}
      <View style={styles.controls}>
        <Text variant="cardTitle" color="textSecondary" style={styles.fill}>
          {formatPrice(offer.priceKurus * quantity)}
        </Text>
        <OfferStepper venueId={venueId} offer={offer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 6},
  names: {flexDirection: 'row', gap: 12},
  allergens: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 8},
  controls: {flexDirection: 'row', alignItems: 'center', marginRight: -6},
  fill: {flex: 1},
});
