import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {getSectionVisual} from '../../../theme/menuVisuals';
import {ItemBadges} from './ItemBadges';
import type {ItemCardProps} from './ItemCardFrame';

export function CatalogCard({
  section,
  item,
  isHighlighted,
  onOpen,
}: Omit<ItemCardProps, 'venue'>) {
  const {t} = useTranslation('menu');
  const styles = useStyles();
  const {formatPrice} = useFormatters();
  const sizesInStock = item.sizes.filter(size => !size.sold_out);
  const isSoldOut = sizesInStock.length === 0;
  const prices = (isSoldOut ? item.sizes : sizesInStock).map(
    size => size.price_kurus,
  );
  const price = formatPrice(Math.min(...prices));

  return (
    <Card
      padding="none"
      variant={isHighlighted ? 'highlighted' : 'default'}
      onPress={onOpen}
      style={styles.card}>
      <Photo
        image={item.photo}
        visual={getSectionVisual(section)}
        style={styles.photo}>
        {isSoldOut && (
          <Badge tone="image" label={t('soldOut')} style={styles.soldOut} />
        )}
      </Photo>
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {item.name}
        </Text>
        <ItemBadges facts={item} />
        <Text variant="cardTitle" style={styles.price}>
          {new Set(prices).size > 1 ? t('fromPrice', {price}) : price}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {flex: 1, overflow: 'hidden'},
  photo: {width: '100%', aspectRatio: 1},
  soldOut: {position: 'absolute', top: spacing.sm, left: spacing.sm},
  texts: {flexGrow: 1, gap: spacing.xs, padding: spacing.md},
  price: {marginTop: 'auto'},
}));
