import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MenuSize} from '../../../api/menus';
import {AllergenBadges} from '../../../components/AllergenBadges';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';

/** The prices of a service or catalog item, which cannot go on the order list. */
export function PriceList({sizes}: {sizes: readonly MenuSize[]}) {
  const {t} = useTranslation('menu');
  const {formatPrice} = useFormatters();

  return (
    <View style={styles.list}>
      {sizes.map((size, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.labels}>
            <Text
              variant="label"
              color="textSecondary"
              style={styles.shrinkingText}>
              {size.label || t('price')}
            </Text>
            {size.sold_out && <Badge label={t('unavailable')} />}
            {size.allergens && <AllergenBadges allergens={size.allergens} />}
          </View>
          <Text variant="cardTitle">{formatPrice(size.price_kurus)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  shrinkingText: {flexShrink: 1},
});
