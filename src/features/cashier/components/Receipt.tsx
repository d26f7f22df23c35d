import {useTranslation} from 'react-i18next';
import type {StampReceipt} from '../../../api/cashier';
import {StampGrid} from '../../../components/StampGrid';
import type {BusinessCategory} from '../../../theme/visuals';
import {joinDetails} from '../../../utils/text';
import {OutcomeHeading} from './OutcomeHeading';

interface ReceiptProps {
  receipt: StampReceipt;
  isUndone: boolean;
  category: BusinessCategory;
}

export function Receipt({receipt, isUndone, category}: ReceiptProps) {
  const {t} = useTranslation('cashier');
  const remainingCount = receipt.stamps_needed - receipt.stamp_count;
  const progress =
    remainingCount > 0
      ? t('stamped.remaining', {count: remainingCount})
      : t('stamped.full');
  const visit = t('stamped.visit', {count: receipt.visit_count, ordinal: true});
  return (
    <>
      {isUndone ? (
        <OutcomeHeading
          icon="undo"
          tone="neutral"
          title={t('undone')}
          message={joinDetails([receipt.member_name, progress])}
        />
      ) : (
        <OutcomeHeading
          icon="check-bold"
          tone="success"
          title={t('stamped.title')}
          message={joinDetails([receipt.member_name, visit, progress])}
        />
      )}
      <StampGrid
        stampCount={receipt.stamp_count}
        stampsNeeded={receipt.stamps_needed}
        category={category}
        isLastStampNew={!isUndone}
      />
    </>
  );
}
