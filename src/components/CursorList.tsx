import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {CursorQueryResult} from '../api/useCursorQuery';
import {isUnavailableError} from '../services/ApiError';
import {createStyles} from '../theme/createStyles';
import {OfflineBanner} from './OfflineBanner';
import {QueryBoundary} from './QueryBoundary';
import {SkeletonList} from './Skeleton';
import {useRefetchOnReturn} from './useRefetchOnReturn';
import {useRefreshControl} from './useRefreshControl';

interface CursorListProps<Item> {
  /** The state of the request. Its `data` is not read. */
  query: Omit<CursorQueryResult<unknown>, 'data'>;
  /** The query's data, or rows derived from it. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Rows of one type share recycled views. */
  getType?: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
  /** Default: a list of placeholder rows. */
  skeleton?: ReactNode;
  /** Scrolls with the list, without a gutter. */
  header?: ReactNode;
  /** Replaces the default text of the offline banner. */
  offlineMessage?: string;
  /** Runs beside the refetch of `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised, paginated list of cards with every state. Use it in a non-scrollable `Screen`. */
export function CursorList<Item>({
  query,
  items,
  getKey,
  getType,
  renderItem,
  emptyState,
  skeleton,
  header,
  offlineMessage,
  onRefresh,
}: CursorListProps<Item>) {
  const styles = useStyles();
  useRefetchOnReturn(query);
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), onRefresh?.()]),
  );

  return (
    <FlashList
      data={isUnavailableError(query.error) ? [] : (items ?? [])}
      keyExtractor={getKey}
      getItemType={getType}
      renderItem={({item}) => (
        <View style={styles.row}>{renderItem(item)}</View>
      )}
      onEndReached={query.loadMore}
      // By default a list takes the first tap to close the keyboard, also in a row's sheet.
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <OfflineBanner message={offlineMessage} style={styles.banner} />
        </>
      }
      ListEmptyComponent={
        <View style={[styles.row, styles.placeholder]}>
          <QueryBoundary query={{...query, data: items}} skeleton={skeleton}>
            {() => emptyState}
          </QueryBoundary>
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <SkeletonList rowCount={1} style={styles.row} />
        ) : null
      }
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.md},
  row: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
  placeholder: {flexGrow: 1},
  banner: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
}));
