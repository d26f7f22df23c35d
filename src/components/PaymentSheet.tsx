import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRecordPayment} from '../api/billing';
import {useCityClock} from '../api/useCityClock';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import {DateField} from './form/DateField';
import {FormSheet} from './form/FormSheet';
import {useZodForm} from './form/useZodForm';
import {OfflineBanner} from './OfflineBanner';
import {Text} from './Text';
import {useToast} from './Toast';
import {extendPaidUntil} from '../utils/subscriptionPeriod';

const MONTH_COUNTS = [1, 3, 6, 12];

const paymentSchema = z.object({paid_until: z.iso.date()});

interface PaymentSheetProps {
  business: {id: string; name: string};
  /** The subscription's last day so far, which the shortcuts extend. */
  currentPaidUntil: string | null;
  onClose: () => void;
}

/** Lets an editor record that a business has paid through a date. */
export function PaymentSheet({
  business,
  currentPaidUntil,
  onClose,
}: PaymentSheetProps) {
  const {t} = useTranslation('billing');
  const showToast = useToast();
  const {date: today, timeZone} = useCityClock();
  const recordPayment = useRecordPayment();
  const form = useZodForm(paymentSchema, {});
  const paidUntil = useWatch({control: form.control, name: 'paid_until'});

  async function savePayment(values: {paid_until: string}) {
    await recordPayment.mutateAsync({
      businessId: business.id,
      paidUntil: values.paid_until,
    });
    showToast({message: t('admin.recorded')});
  }

  return (
    <FormSheet
      form={form}
      title={t('admin.recordPayment')}
      subtitle={business.name}
      submitLabel={t('admin.recordPayment')}
      onSubmit={savePayment}
      onClose={onClose}>
      <OfflineBanner message={t('admin.offline')} />
      <Text color="textSecondary">{t('admin.paymentHint')}</Text>
      <ChipRow isWrapping>
        {MONTH_COUNTS.map(count => {
          const date = extendPaidUntil(currentPaidUntil, today, count);
          return (
            <Chip
              key={count}
              role="radio"
              label={t('admin.months', {count})}
              isSelected={date === paidUntil}
              onPress={() =>
                form.setValue('paid_until', date, {shouldValidate: true})
              }
            />
          );
        })}
      </ChipRow>
      <DateField
        control={form.control}
        name="paid_until"
        label={t('admin.paidUntil')}
        timeZone={timeZone}
        minimumDate={today}
      />
    </FormSheet>
  );
}
