import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AdminBusiness} from '../../../api/adminBusinesses';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {PaymentSheet} from '../../../components/PaymentSheet';
import {usePlanText} from '../../../components/usePlanText';

/** Records a payment that has no upgrade request, such as a renewal. */
export function SubscriptionRow({business}: {business: AdminBusiness}) {
  const {t} = useTranslation('billing');
  const [isRecording, setIsRecording] = useState(false);
  const {plan, paid_until: paidUntil} = business;
  const planText = usePlanText(plan, paidUntil);

  return (
    <>
      <ListGroup title={t('title')}>
        <ListRow
          icon="crown-outline"
          tone="reward"
          title={t('admin.recordPayment')}
          subtitle={planText}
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
