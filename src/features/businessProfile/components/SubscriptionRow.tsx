import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AdminBusiness} from '../../../api/adminBusinesses';
import {useTimeZone} from '../../../api/useCityClock';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {PaymentSheet} from '../../../components/PaymentSheet';
import {useLanguage} from '../../../i18n/useLanguage';
import {formatDate} from '../../../utils/cityTime';

/** Records a payment that has no upgrade request, such as a renewal. */
export function SubscriptionRow({business}: {business: AdminBusiness}) {
  const {t} = useTranslation('billing');
  const language = useLanguage();
  const timeZone = useTimeZone();
  const [isRecording, setIsRecording] = useState(false);
  const {plan, paid_until: paidUntil} = business;

  return (
    <>
      <ListGroup title={t('title')}>
        <ListRow
          icon="crown-outline"
          tone="reward"
          title={t('admin.recordPayment')}
          subtitle={
            plan === 'paid' && paidUntil
              ? t('summaries.paid', {
                  date: formatDate(paidUntil, 'date', language, timeZone),
                })
              : t(`plans.${plan}`)
          }
          onPress={() => setIsRecording(true)}
        />
      </ListGroup>
      {isRecording && (
        <PaymentSheet
          business={business}
          currentPaidUntil={paidUntil}
          onClose={() => setIsRecording(false)}
        />
      )}
    </>
  );
}
