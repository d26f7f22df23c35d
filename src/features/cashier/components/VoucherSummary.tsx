import {useTranslation} from 'react-i18next';
import type {ScannedVoucher} from '../../../api/cashier';
import {joinDetails} from '../../../utils/text';
import {OutcomeHeading} from './OutcomeHeading';

export function VoucherSummary({voucher}: {voucher: ScannedVoucher}) {
  const {t} = useTranslation(['cashier', 'stamps']);
  const {reward, member_name: memberName} = voucher;
  return voucher.collected_at ? (
    <OutcomeHeading
      icon="check-bold"
      tone="success"
      title={t('voucher.collected')}
      message={joinDetails([memberName, reward])}
    />
  ) : (
    <OutcomeHeading
      icon="gift"
      tone="reward"
      title={reward}
      message={joinDetails([
        memberName,
        t(`stamps:voucher.source.${voucher.source}`),
      ])}
    />
  );
}
