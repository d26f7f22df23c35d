import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MenuKind, MenuVenue} from '../../../api/menus';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Text} from '../../../components/Text';
import {useBottomInset} from '../../../components/useBottomInset';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {createStyles} from '../../../theme/createStyles';
import {hasItem, type MenuRow} from '../menuRows';
import {AllergenButton} from './AllergenButton';
import {MealHelperBanner} from './MealHelperBanner';
import {MenuListRow} from './MenuListRow';
import {SectionChips} from './SectionChips';

const VIEWABILITY = {itemVisiblePercentThreshold: 50, minimumViewTime: 80};

interface MenuListProps {
  venue: MenuVenue;
  kind: MenuKind;
  rows: MenuRow[];
  isPreview: boolean;
  /** Null while the diner is not searching. */
  query: string | null;
  highlightedItemId?: string;
  onOpenItem: (itemId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function MenuList({
  venue,
  kind,
  rows,
  isPreview,
  query,
  highlightedItemId,
  onOpenItem,
  onRefresh,
}: MenuListProps) {
  const {t} = useTranslation(['menu', 'allergens']);
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const [visibleGroupId, setVisibleGroupId] = useState<string>();
  // The last sections cannot reach the top, so a pressed chip wins until the next drag.
  const [pressedGroupId, setPressedGroupId] = useState<string>();

  const headings = rows.filter(row => row.type === 'heading');
  const isBrowsing = query === null && rows.length > 0;
  const hasFood = isBrowsing && kind === 'product';

  function scrollToGroup(groupId: string) {
    setPressedGroupId(groupId);
    const index = rows.findIndex(row => row.groupId === groupId);
    listRef.current?.scrollToIndex({index, animated: true});
  }

  function scrollToHighlightedItem() {
    const index = rows.findIndex(row => hasItem(row, highlightedItemId));
    if (index >= 0) {
      listRef.current?.scrollToIndex({index, viewPosition: 0.3});
    }
  }

  const renderRow = useCallback(
    ({item: row}: {item: MenuRow}) => (
      <MenuListRow
        venue={venue}
        row={row}
        highlightedItemId={highlightedItemId}
        onOpenItem={onOpenItem}
      />
    ),
    [venue, highlightedItemId, onOpenItem],
  );

  return (
    <>
      {isBrowsing && (hasFood || headings.length > 1) && (
        <SectionChips
          headings={headings}
          selectedGroupId={pressedGroupId ?? visibleGroupId ?? rows[0]?.groupId}
          onSelect={scrollToGroup}
          action={hasFood && <AllergenButton />}
        />
      )}
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({viewableItems}) =>
          setVisibleGroupId(viewableItems[0]?.item.groupId)
        }
        onScrollBeginDrag={() => setPressedGroupId(undefined)}
        onLoad={scrollToHighlightedItem}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner message={t('offline')} />
            {isPreview && <Banner icon="eye-outline" message={t('preview')} />}
            {hasFood && venue.meal_helper_on && (
              <MealHelperBanner venueId={venue.id} />
            )}
          </View>
        }
        ListEmptyComponent={
          query ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t('noResults.title', {query})}
              message={t('noResults.message')}
            />
          ) : (
            <EmptyState
              icon="book-open-blank-variant-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
        ListFooterComponent={
          <View style={[styles.footer, {marginBottom: bottomInset}]}>
            {hasFood && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('allergens:disclaimer')}
              </Text>
            )}
            {query === null && !isPreview && (
              <Button
                variant="plain"
                icon="storefront-outline"
                label={t('openVenue')}
                onPress={() =>
                  navigation.navigate('Venue', {venueId: venue.id}, {pop: true})
                }
              />
            )}
          </View>
        }
      />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {paddingHorizontal: spacing.gutter},
  header: {gap: spacing.sm},
  footer: {gap: spacing.xs, paddingVertical: spacing.md},
}));
