import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCityDates} from '../api/useCityDates';
import type {CursorQueryResult} from '../api/useCursorQuery';
import {hasErrorStatus} from '../services/ApiError';
import {createStyles} from '../theme/createStyles';
import {Card} from './Card';
import {DaySeparator} from './DaySeparator';
import {OfflineBanner} from './OfflineBanner';
import {QueryBoundary} from './QueryBoundary';
import {SkeletonList} from './Skeleton';
import {useRefetchOnReturn} from './useRefetchOnReturn';
import {useRefreshControl} from './useRefreshControl';

interface HistoryListProps<Entry> {
  /** Newest first. */
  query: CursorQueryResult<Entry>;
  /** Returns a `ListRow`. */
  renderEntry: (entry: Entry) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A paginated list with a separator for each day. It fills a screen that does not scroll. */
export function HistoryList<Entry extends {id: string; created_at: string}>({
  query,
  renderEntry,
  header,
  emptyState,
}: HistoryListProps<Entry>) {
  const styles = useStyles();
  const {formatRelativeDay} = useCityDates();
  useRefetchOnReturn(query);
  const refreshControl = useRefreshControl(query.refetch);
  const entries = hasErrorStatus(query.error, 403) ? [] : (query.data ?? []);

  function renderRow(entry: Entry, previousEntry: Entry | undefined) {
    const day = formatRelativeDay(entry.created_at);
    const isFirstOfDay =
      !previousEntry || formatRelativeDay(previousEntry.created_at) !== day;
    return (
      <View style={styles.row}>
        {isFirstOfDay && <DaySeparator label={day} />}
        <Card padding="none">{renderEntry(entry)}</Card>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({item, index}) => renderRow(item, entries[index - 1])}
      onEndReached={query.loadMore}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <>
          <OfflineBanner style={styles.banner} />
          {header}
        </>
      }
      ListEmptyComponent={
        <QueryBoundary query={query}>{() => emptyState}</QueryBoundary>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  banner: {marginBottom: spacing.md},
  row: {gap: spacing.sm, paddingBottom: spacing.sm},
}));
