import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {moveItem} from '../utils/arrays';
import {Card} from './Card';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {announceMessage} from './useAnnouncement';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names the item in its move buttons. */
  getLabel: (item: Item) => string;
  /** Default: the item's label. */
  renderItem?: (item: Item, index: number) => ReactNode;
  /** Receives the new order, and the indexes that `useFieldArray`'s `move` takes. */
  onReorder: (items: Item[], fromIndex: number, toIndex: number) => void;
}

/** A short list that is ordered with buttons, which screen readers can operate too. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>) {
  const {t} = useTranslation();
  const styles = useStyles();

  function handleMove(fromIndex: number, toIndex: number) {
    onReorder(moveItem(items, fromIndex, toIndex), fromIndex, toIndex);
    announceMessage(
      t('reorder.moved', {position: toIndex + 1, total: items.length}),
    );
  }

  return (
    <View style={styles.list}>
      {items.map((item, index) => {
        const name = getLabel(item);
        return (
          <Card key={getKey(item)} padding="none" style={styles.row}>
            <View style={styles.content}>
              {renderItem ? (
                renderItem(item, index)
              ) : (
                <Text weight="semibold">{name}</Text>
              )}
            </View>
            <IconButton
              icon="arrow-up"
              variant="plain"
              label={t('reorder.moveUp', {name})}
              disabled={index === 0}
              onPress={() => handleMove(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              variant="plain"
              label={t('reorder.moveDown', {name})}
              disabled={index === items.length - 1}
              onPress={() => handleMove(index, index + 1)}
            />
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  list: {gap: spacing.sm},
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  content: {flex: 1, paddingVertical: spacing.sm},
}));
