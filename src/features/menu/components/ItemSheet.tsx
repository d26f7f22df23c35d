import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MenuItem, MenuSection, MenuVenue} from '../../../api/menus';
import {BottomSheet} from '../../../components/BottomSheet';
import {Divider} from '../../../components/Divider';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {getSectionVisual} from '../../../theme/menuVisuals';
import {useTheme} from '../../../theme/ThemeProvider';
import {AskButton} from './AskButton';
import {ItemBadges} from './ItemBadges';
import {PriceList} from './PriceList';
import {ProductSizes} from './ProductSizes';

interface ItemSheetProps {
  venue: MenuVenue;
  /** The sheet is closed without it. */
  entry?: {section: MenuSection; item: MenuItem};
  onClose: () => void;
}

export function ItemSheet({venue, entry, onClose}: ItemSheetProps) {
  const {t} = useTranslation(['menu', 'allergens']);
  const {radii} = useTheme();
  if (!entry) {
    return null;
  }
  const {section, item} = entry;
  const isProduct = section.kind === 'product';

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={item.name}
      subtitle={section.name}
      footer={
        !isProduct &&
        Boolean(venue.messaging_number) && (
          <AskButton venue={venue} itemName={item.name} />
        )
      }>
      {item.photo && (
        <Photo
          image={item.photo}
          visual={getSectionVisual(section)}
          radius={radii.card}
          style={styles.photo}
        />
      )}
      <ItemBadges facts={item} />
      {Boolean(item.description) && <Text>{item.description}</Text>}
      {Boolean(item.ingredients) && (
        <View style={styles.ingredients}>
          <Text variant="overline">{t('ingredients')}</Text>
          <Text>{item.ingredients}</Text>
        </View>
      )}
      <Divider />
      {isProduct ? (
        <>
          <ProductSizes venueId={venue.id} item={item} />
          <Text variant="caption" color="textSecondary">
            {t('allergens:disclaimer')}
          </Text>
        </>
      ) : (
        <PriceList sizes={item.sizes} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 4 / 3},
  ingredients: {gap: 2},
});
