import {View} from 'react-native';
import type {ProductSummary} from '../../../api/search';
import {FactLine} from '../../../components/FactLine';
import {MediaRow} from '../../../components/MediaRow';
import {OpenStatus} from '../../../components/OpenStatus';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import type {Coordinates} from '../../../platform/types';
import {createStyles} from '../../../theme/createStyles';
import {categoryVisuals} from '../../../theme/visuals';
import {getDistanceMeters} from '../../../utils/distance';
import {formatNonBreaking} from '../../../utils/text';

interface ProductRowProps {
  product: ProductSummary;
  position: Coordinates | null;
  onPress: () => void;
}

export function ProductRow({product, position, onPress}: ProductRowProps) {
  const styles = useStyles();
  const {formatDistance, formatPrice} = useFormatters();
  const {venue, name, size_label} = product;
  const positionText = position
    ? formatDistance(getDistanceMeters(position, venue))
    : venue.district;

  return (
    <MediaRow
      image={product.photo}
      visual={categoryVisuals[venue.category]}
      onPress={onPress}
      texts={
        <>
          <View style={styles.heading}>
            <Text variant="cardTitle" numberOfLines={3} style={styles.name}>
              {name}
              {size_label !== '' && (
                <Text variant="caption" color="textSecondary">
                  {` ${formatNonBreaking(size_label)}`}
                </Text>
              )}
            </Text>
            <Text variant="cardTitle" weight="extrabold">
              {formatPrice(product.price_kurus)}
            </Text>
          </View>
          <FactLine facts={[venue.name, positionText]} />
          <OpenStatus hours={venue.opening_hours} />
        </>
      }
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: '60%'},
}));
