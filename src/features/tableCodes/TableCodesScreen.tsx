import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {listActiveLabels, useTableCodes} from '../../api/tableCodes';
import {Button} from '../../components/Button';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {createStyles} from '../../theme/createStyles';
import {AddTablesSheet} from './components/AddTablesSheet';
import {TableGrid} from './components/TableGrid';
import {TableSheet} from './components/TableSheet';

export function TableCodesScreen({route}: ScreenProps<'TableCodes'>) {
  const {businessId} = route.params;
  const {t} = useTranslation('tableCodes');
  const styles = useStyles();
  const query = useTableCodes(businessId);
  const [isAdding, setIsAdding] = useState(false);
  const [openTableId, setOpenTableId] = useState<string | null>(null);
  const activeLabels = query.data ? listActiveLabels(query.data) : [];
  const openTable = query.data?.tables.find(({id}) => id === openTableId);

  return (
    <Screen
      title={t('title')}
      subtitle={query.data && t('tableCount', {count: activeLabels.length})}
      isScrollable={false}
      footer={
        query.data && (
          <Button
            label={t('add.title')}
            icon="plus"
            onPress={() => setIsAdding(true)}
          />
        )
      }>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList style={styles.skeleton} />}>
        {list => (
          <TableGrid
            businessId={businessId}
            list={list}
            onOpenTable={setOpenTableId}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
      {isAdding && (
        <AddTablesSheet
          businessId={businessId}
          takenLabels={activeLabels}
          onClose={() => setIsAdding(false)}
        />
      )}
      {openTable && (
        <TableSheet
          businessId={businessId}
          table={openTable}
          activeLabels={activeLabels}
          onClose={() => setOpenTableId(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  skeleton: {paddingHorizontal: spacing.gutter},
}));
