import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {TableCode, TableList} from '../../../api/tableCodes';
import {EmptyState} from '../../../components/EmptyState';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {createStyles} from '../../../theme/createStyles';
import {PrintGroup} from './PrintGroup';
import {TableTile} from './TableTile';

const MIN_TILE_WIDTH = 165;

interface GridEntry {
  label: string;
  /** Absent while the table's creation is queued. */
  table?: TableCode;
}

interface TableGridProps {
  businessId: string;
  list: TableList;
  onOpenTable: (tableId: string) => void;
  onRefresh: () => Promise<unknown>;
}

function listEntries(list: TableList, isArchived: boolean): GridEntry[] {
  const pendingLabels = isArchived ? [] : (list.pendingLabels ?? []);
  return [
    ...list.tables
      .filter(table => table.is_archived === isArchived)
      .map(table => ({label: table.table_label, table})),
    ...pendingLabels.map(label => ({label})),
  ];
}

export function TableGrid({
  businessId,
  list,
  onOpenTable,
  onRefresh,
}: TableGridProps) {
  const {t} = useTranslation('tableCodes');
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const [tab, setTab] = useState<'active' | 'archived'>('active');
  const activeEntries = listEntries(list, false);
  const archivedEntries = listEntries(list, true);
  const isArchiveShown = tab === 'archived' && archivedEntries.length > 0;

  return (
    <FlashList
      data={isArchiveShown ? archivedEntries : activeEntries}
      numColumns={Math.max(1, Math.floor(width / (MIN_TILE_WIDTH * fontScale)))}
      keyExtractor={({table, label}) => table?.id ?? label}
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner message={t('offline')} />
          <PrintGroup
            businessId={businessId}
            tableCount={activeEntries.length}
          />
          {archivedEntries.length > 0 && (
            <SegmentedControl
              options={[
                {value: 'active', label: t('tabs.active')},
                {value: 'archived', label: t('tabs.archived')},
              ]}
              value={tab}
              onChange={setTab}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="qrcode"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      ListFooterComponent={
        list.tables.length > 0 ? (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.note}>
            {t(isArchiveShown ? 'archivedNote' : 'permanentNote')}
          </Text>
        ) : null
      }
      renderItem={({item: {label, table}}) => (
        <TableTile
          label={label}
          code={table?.code}
          onPress={table && (() => onOpenTable(table.id))}
        />
      )}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  // Each tile adds the rest of the gutter as its own margin.
  content: {
    paddingHorizontal: spacing.gutter - spacing.xs,
    paddingBottom: spacing.xl,
  },
  header: {gap: spacing.lg, padding: spacing.xs, paddingBottom: spacing.md},
  note: {padding: spacing.lg},
}));
