import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {
  fetchPriceListLink,
  fetchTableCardsLink,
  useHasPendingTableWrites,
} from '../../../api/tableCodes';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../theme/ThemeProvider';
import {useSharePdf} from '../useSharePdf';

const CARDS_PER_PAGE = 4;

interface PrintGroupProps {
  businessId: string;
  tableCount: number;
}

export function PrintGroup({businessId, tableCount}: PrintGroupProps) {
  const {t} = useTranslation(['tableCodes', 'common']);
  const {colors} = useTheme();
  const hasPendingWrites = useHasPendingTableWrites(businessId);
  const cards = useSharePdf(() => fetchTableCardsLink(businessId));
  const priceList = useSharePdf(() => fetchPriceListLink(businessId));
  const spinner = (
    <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
  );
  const pageCount = Math.ceil(tableCount / CARDS_PER_PAGE);

  return (
    <ListGroup title={t('print.title')}>
      {tableCount > 0 && (
        <ListRow
          title={t('print.cards')}
          subtitle={
            hasPendingWrites
              ? t('print.cardsPending')
              : t('print.cardsDetail', {count: pageCount})
          }
          icon="printer-outline"
          trailing={cards.isPending && spinner}
          disabled={cards.isPending || hasPendingWrites}
          onPress={() => cards.mutate()}
        />
      )}
      <ListRow
        title={t('print.priceList')}
        subtitle={t('print.priceListDetail')}
        icon="file-document-outline"
        trailing={priceList.isPending && spinner}
        disabled={priceList.isPending}
        onPress={() => priceList.mutate()}
      />
    </ListGroup>
  );
}
