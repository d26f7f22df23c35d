import {StyleSheet} from 'react-native';
import {Divider} from '../../../components/Divider';
import {AskButton} from './AskButton';
import {ItemCardFrame, type ItemCardProps} from './ItemCardFrame';
import {PriceList} from './PriceList';

export function ServiceCard({venue, ...props}: ItemCardProps) {
  return (
    <ItemCardFrame {...props} style={styles.card}>
      <Divider />
      <PriceList sizes={props.item.sizes} />
      <AskButton
        venue={venue}
        itemName={props.item.name}
        variant="tinted"
        size="small"
      />
    </ItemCardFrame>
  );
}

const styles = StyleSheet.create({card: {gap: 10}});
