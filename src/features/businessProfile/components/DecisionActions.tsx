import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AdminBusiness,
  useDecideBusiness,
} from '../../../api/adminBusinesses';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ReasonSheet} from '../../../components/ReasonSheet';
import {useDeliveryToast} from '../../../components/useDeliveryToast';

/** The decisions that the business's current status allows. */
export function DecisionActions({business}: {business: AdminBusiness}) {
  const {t} = useTranslation('adminBusinesses');
  const decideBusiness = useDecideBusiness();
  const [adverseStatus, setAdverseStatus] = useState<
    'rejected' | 'suspended' | null
  >(null);
  const {id: businessId, name} = business;
  const deliveryListeners = {
    approved: useDeliveryToast(t('decided.approved', {name})),
    rejected: useDeliveryToast(t('decided.rejected', {name})),
    suspended: useDeliveryToast(t('decided.suspended', {name})),
  };

  function applyDecision(
    status: 'approved' | 'rejected' | 'suspended',
    reason = '',
  ) {
    return decideBusiness(
      {businessId, name, status, reason},
      deliveryListeners[status],
    );
  }

  return (
    <>
      <ButtonRow>
        {business.status === 'pending' && (
          <Button
            label={t('actions.reject')}
            variant="secondary"
            onPress={() => setAdverseStatus('rejected')}
          />
        )}
        {business.status === 'approved' ? (
          <Button
            label={t('actions.suspend')}
            icon="pause-circle-outline"
            variant="secondary"
            onPress={() => setAdverseStatus('suspended')}
          />
        ) : (
          <Button
            label={t(
              business.status === 'suspended'
                ? 'actions.reinstate'
                : 'actions.approve',
            )}
            icon="check"
            onPress={() => applyDecision('approved')}
          />
        )}
      </ButtonRow>
      {adverseStatus && (
        <ReasonSheet
          title={t(`reasonTitles.${adverseStatus}`)}
          subtitle={name}
          suggestions={Object.values(
            t(`commonReasons.${adverseStatus}`, {returnObjects: true}),
          )}
          submitLabel={t(
            adverseStatus === 'rejected' ? 'actions.reject' : 'actions.suspend',
          )}
          onSubmit={reason => applyDecision(adverseStatus, reason)}
          onClose={() => setAdverseStatus(null)}
        />
      )}
    </>
  );
}
