import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useFormatters} from '../../../i18n/useFormatters';
import {useAppDispatch} from '../../../store/hooks';
import {replaceOrderLines} from '../../../store/orderListSlice';
import {buildOrderLine, type OrderEstimate} from '../orderEstimate';

interface OrderChangeNoticeProps {
  venueId: string;
  estimate: OrderEstimate;
  /** Further changes are summarised as a count. */
  maxChangeCount?: number;
}

/** Lists what changed on the menu after it was added to the order list. */
export function OrderChangeNotice({
  venueId,
  estimate,
  maxChangeCount = Infinity,
}: OrderChangeNoticeProps) {
  const {t} = useTranslation('menu');
  const dispatch = useAppDispatch();
  const {formatPrice} = useFormatters();
  const changes = [
    ...estimate.unavailableLines.map(({name}) =>
      t('order.noLongerAvailable', {name}),
    ),
    ...estimate.repricedLines.map(({offer, seenPriceKurus}) =>
      t('order.priceChanged', {
        name: offer.fullName,
        oldPrice: formatPrice(seenPriceKurus),
        newPrice: formatPrice(offer.priceKurus),
      }),
    ),
  ];
  if (changes.length === 0) {
    return null;
  }
  const omittedCount = changes.length - maxChangeCount;
  const messageLines = changes.slice(0, maxChangeCount);
  if (omittedCount > 0) {
    messageLines.push(t('order.moreChanges', {count: omittedCount}));
  }

  function acceptChanges() {
    const lines = estimate.lines.map(({offer, quantity}) =>
      buildOrderLine(offer, quantity),
    );
    dispatch(replaceOrderLines({venueId, lines}));
  }

  return (
    <Banner
      tone="warning"
      title={t('order.changedTitle')}
      message={messageLines.join('\n')}
      onDismiss={acceptChanges}
    />
  );
}
