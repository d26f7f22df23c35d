import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {type Passport, usePassport, useVoucher} from '../../api/passport';
import {Button} from '../../components/Button';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {
  type TicketVoucher,
  VoucherTicket,
} from '../../components/VoucherTicket';
import {useKeepAwake} from '../../services/useKeepAwake';

function findVoucher(
  passport: Passport | undefined,
  voucherId: string,
): TicketVoucher | undefined {
  const card = passport?.pendingRedemptions?.find(({id}) => id === voucherId);
  return card
    ? {reward: card.reward, venue: card.venue, source: 'stamp_card'}
    : passport?.vouchers.find(({id}) => id === voucherId);
}

export function VoucherScreen({route, navigation}: ScreenProps<'Voucher'>) {
  const {t} = useTranslation('passport');
  const {voucherId} = route.params;
  // The passport holds uncollected vouchers, also offline; a voucher leaves it when collected.
  const passport = usePassport({isVisible: useIsFocused()}).data;
  const openVoucher = findVoucher(passport, voucherId);
  const voucherQuery = useVoucher(voucherId, {isEnabled: !openVoucher});
  useKeepAwake();

  function renderVoucher(voucher: TicketVoucher) {
    return (
      <>
        <VoucherTicket voucher={voucher} />
        <Button
          variant="secondary"
          icon="storefront-outline"
          label={t('voucher.openVenue')}
          onPress={() =>
            navigation.navigate('Venue', {venueId: voucher.venue.id})
          }
        />
      </>
    );
  }

  return (
    <Screen title={t('voucher.title')}>
      <OfflineBanner
        message={openVoucher?.code ? t('voucher.offline') : undefined}
      />
      {openVoucher ? (
        renderVoucher(openVoucher)
      ) : (
        <QueryBoundary
          query={voucherQuery}
          skeleton={<Skeleton height={420} />}>
          {renderVoucher}
        </QueryBoundary>
      )}
    </Screen>
  );
}
