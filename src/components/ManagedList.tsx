import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CursorQueryResult} from '../api/useCursorQuery';
import {useAppSelector} from '../store/hooks';
import {createStyles} from '../theme/createStyles';
import {ActionSheet, type SheetAction} from './ActionSheet';
import {CursorList} from './CursorList';
import {FailedWritesBanner} from './FailedWritesBanner';
import {IconButton} from './IconButton';
import {IconLabel} from './IconLabel';
import type {RowOptions} from './MediaRow';

export type ManagedRowOptions = RowOptions & {onPress: () => void};

interface ManagedListProps<Item> {
  query: CursorQueryResult<Item>;
  /** The start of the `type` of the queued writes that change these records. */
  writeTypePrefix: string;
  /** Banners above the rows. */
  notices?: ReactNode;
  emptyState: ReactElement;
  getTitle: (item: Item) => string;
  getActions: (item: Item) => SheetAction[];
  /** Pass `options` on to the row. */
  renderRow: (item: Item, options: ManagedRowOptions) => ReactNode;
}

/** A console's records. A row opens its actions and shows whether its change is still unsent. */
export function ManagedList<Item extends {id: string}>({
  query,
  writeTypePrefix,
  notices,
  emptyState,
  getTitle,
  getActions,
  renderRow,
}: ManagedListProps<Item>) {
  const {t} = useTranslation('managedList');
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = query.data?.find(({id}) => id === selectedId);
  const writes = useAppSelector(state => state.writeQueue.writes);

  function renderItem(item: Item) {
    const openActions = () => setSelectedId(item.id);
    const isUnsent = writes.some(
      ({status, resourceKey}) =>
        status === 'pending' && resourceKey.endsWith(`:${item.id}`),
    );
    return renderRow(item, {
      onPress: openActions,
      action: (
        <IconButton
          icon="dots-vertical"
          variant="plain"
          label={t('actionsOf', {name: getTitle(item)})}
          onPress={openActions}
        />
      ),
      children: isUnsent && (
        <IconLabel icon="cloud-upload-outline" label={t('unsent')} />
      ),
    });
  }

  return (
    <>
      <CursorList
        query={query}
        items={query.data}
        getKey={item => item.id}
        renderItem={renderItem}
        emptyState={emptyState}
        header={
          <View style={styles.notices}>
            <FailedWritesBanner typePrefix={writeTypePrefix} />
            {notices}
          </View>
        }
      />
      {selectedItem && (
        <ActionSheet
          title={getTitle(selectedItem)}
          actions={getActions(selectedItem)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  notices: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
}));
