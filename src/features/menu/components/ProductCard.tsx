import {StyleSheet} from 'react-native';
import {ItemCardFrame, type ItemCardProps} from './ItemCardFrame';
import {ProductSizes} from './ProductSizes';

export function ProductCard({venue, ...props}: ItemCardProps) {
  return (
    <ItemCardFrame {...props} style={styles.card}>
      <ProductSizes venueId={venue.id} item={props.item} />
    </ItemCardFrame>
  );
}

const styles = StyleSheet.create({card: {gap: 4, paddingBottom: 6}});
