import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  fetchTableCardsLink,
  useHasPendingTableWrites,
  useUpdateTable,
  type TableCode,
} from '../../../api/tableCodes';
import {BottomSheet} from '../../../components/BottomSheet';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {QrCode} from '../../../components/QrCode';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {usePlatform} from '../../../platform/PlatformContext';
import {useApiErrors} from '../../../services/useApiErrors';
import {createStyles} from '../../../theme/createStyles';
import {formatTableCode, isLabelTaken} from '../tableLabels';
import {useSharePdf} from '../useSharePdf';
import {RenameTableSheet} from './RenameTableSheet';

interface TableSheetProps {
  businessId: string;
  table: TableCode;
  activeLabels: readonly string[];
  onClose: () => void;
}

export function TableSheet({
  businessId,
  table,
  activeLabels,
  onClose,
}: TableSheetProps) {
  const {t} = useTranslation('tableCodes');
  const styles = useStyles();
  const {sharing} = usePlatform();
  const {getErrorMessage} = useApiErrors();
  const showToast = useToast();
  const updateTable = useUpdateTable();
  const hasPendingWrites = useHasPendingTableWrites(businessId);
  const card = useSharePdf(() => fetchTableCardsLink(businessId, table.id));
  const [isRenaming, setIsRenaming] = useState(false);
  const label = table.table_label;
  const otherLabels = activeLabels.filter(
    activeLabel => table.is_archived || activeLabel !== label,
  );

  async function toggleArchived() {
    if (table.is_archived && isLabelTaken(label, otherLabels)) {
      const message = t('errors.table_label_taken', {table_label: label});
      showToast({message, tone: 'warning'});
      return;
    }
    try {
      const isArchived = !table.is_archived;
      await updateTable({
        businessId,
        table: {...table, is_archived: isArchived},
      });
      onClose();
      showToast({
        message: t(isArchived ? 'table.archived' : 'table.restored', {label}),
      });
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'warning'});
    }
  }

  if (isRenaming) {
    return (
      <RenameTableSheet
        label={label}
        takenLabels={otherLabels}
        onSave={newLabel =>
          updateTable({businessId, table: {...table, table_label: newLabel}})
        }
        onClose={() => setIsRenaming(false)}
      />
    );
  }

  return (
    <BottomSheet isVisible title={label} onClose={onClose}>
      <View style={styles.code}>
        <QrCode value={table.url} label={t('table.qrLabel', {label})} />
        <Text selectable variant="figure" style={styles.typedCode}>
          {formatTableCode(table.code)}
        </Text>
      </View>
      <ListGroup footnote={t('archivedNote')}>
        {!table.is_archived && (
          <ListRow
            title={t('table.print')}
            icon="printer-outline"
            disabled={card.isPending || hasPendingWrites}
            onPress={() => card.mutate()}
          />
        )}
        <ListRow
          title={t('table.shareLink')}
          icon="link-variant"
          onPress={() => sharing.shareText(table.url)}
        />
        <ListRow
          title={t('table.rename')}
          icon="pencil-outline"
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          title={t(table.is_archived ? 'table.restore' : 'table.archive')}
          icon={table.is_archived ? 'restore' : 'archive-outline'}
          tone="neutral"
          onPress={toggleArchived}
        />
      </ListGroup>
    </BottomSheet>
  );
}

const useStyles = createStyles(({spacing}) => ({
  code: {alignItems: 'center', gap: spacing.sm},
  typedCode: {letterSpacing: 2},
}));
