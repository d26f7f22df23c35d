import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MenuItem, MenuSection, MenuVenue} from '../../../api/menus';
import {Card} from '../../../components/Card';
import {Pressable} from '../../../components/Pressable';
import {getSectionVisual} from '../../../theme/menuVisuals';
import {ItemSummary} from './ItemSummary';
import {ProductSizes} from './ProductSizes';

export interface ItemCardProps {
  venue: MenuVenue;
  section: MenuSection;
  item: MenuItem;
  isHighlighted: boolean;
  onOpen: () => void;
}

export function ProductCard({
  venue,
  section,
  item,
  isHighlighted,
  onOpen,
}: ItemCardProps) {
  const {t} = useTranslation('menu');
  return (
    <Card
      padding="compact"
      variant={isHighlighted ? 'highlighted' : 'default'}
      style={styles.card}>
      <Pressable accessibilityHint={t('showDetails')} onPress={onOpen}>
        <ItemSummary
          name={item.name}
          description={item.description}
          descriptionLineCount={2}
          photo={item.photo}
          visual={getSectionVisual(section)}
          facts={item}
        />
      </Pressable>
      <ProductSizes venueId={venue.id} item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 4, paddingBottom: 6}});
