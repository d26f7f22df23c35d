import {StyleSheet, View} from 'react-native';
import {Photo, type PhotoSource} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import type {Visual} from '../../../theme/visuals';
import {ItemBadges, type ItemFacts} from './ItemBadges';

interface ItemSummaryProps {
  name: string;
  description: string;
  /** Default: the description is never cut. */
  descriptionLineCount?: number;
  photo?: PhotoSource | null;
  visual: Visual;
  facts: ItemFacts;
}

/** The top of a product, service or combo card. */
export function ItemSummary({
  name,
  description,
  descriptionLineCount,
  photo,
  visual,
  facts,
}: ItemSummaryProps) {
  return (
    <View style={styles.summary}>
      <Photo image={photo} visual={visual} size={60} />
      <View style={styles.texts}>
        <Text variant="cardTitle">{name}</Text>
        {Boolean(description) && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
        <ItemBadges facts={facts} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1, gap: 2},
});
