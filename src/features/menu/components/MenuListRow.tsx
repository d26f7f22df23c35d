import {memo} from 'react';
import {View} from 'react-native';
import type {MenuVenue} from '../../../api/menus';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import type {MenuRow} from '../menuRows';
import {CatalogCard} from './CatalogCard';
import {ComboCard} from './ComboCard';
import {ProductCard} from './ProductCard';
import {ServiceCard} from './ServiceCard';

interface MenuListRowProps {
  venue: MenuVenue;
  row: MenuRow;
  highlightedItemId?: string;
  onOpenItem: (itemId: string) => void;
}

function RowContent({
  venue,
  row,
  highlightedItemId,
  onOpenItem,
}: MenuListRowProps) {
  const styles = useStyles();

  if (row.type === 'heading') {
    return (
      <Text role="heading" variant="section" style={styles.heading}>
        {row.title}
      </Text>
    );
  }
  if (row.type === 'combo') {
    return (
      <View style={styles.row}>
        <ComboCard venueId={venue.id} combo={row.combo} />
      </View>
    );
  }
  if (row.type === 'catalog') {
    return (
      <View style={[styles.row, styles.columns]}>
        {row.items.map((item, columnIndex) => (
          // Keyed by column, so that the list can recycle the row.
          <View key={columnIndex} style={styles.column}>
            <CatalogCard
              section={row.section}
              item={item}
              isHighlighted={item.id === highlightedItemId}
              onOpen={() => onOpenItem(item.id)}
            />
          </View>
        ))}
        {row.items.length === 1 && <View style={styles.column} />}
      </View>
    );
  }
  const ItemCard = row.type === 'service' ? ServiceCard : ProductCard;
  return (
    <View style={styles.row}>
      <ItemCard
        venue={venue}
        section={row.section}
        item={row.item}
        isHighlighted={row.item.id === highlightedItemId}
        onOpen={() => onOpenItem(row.item.id)}
      />
    </View>
  );
}

export const MenuListRow = memo(RowContent);

const useStyles = createStyles(({spacing}) => ({
  heading: {paddingTop: spacing.md, paddingBottom: 10},
  row: {paddingBottom: 10},
  columns: {flexDirection: 'row', gap: 10},
  column: {flex: 1},
}));
