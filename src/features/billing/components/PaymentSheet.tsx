import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {type AdminUpgrade, useRecordPayment} from '../../../api/billing';
import {useCityClock} from '../../../api/useCityClock';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {DateField} from '../../../components/form/DateField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {useToast} from '../../../components/Toast';
import {extendPaidUntil} from '../subscriptionPeriod';

const MONTH_COUNTS = [1, 3, 6, 12];

const paymentSchema = z.object({paid_until: z.iso.date()});

interface PaymentSheetProps {
  upgrade: AdminUpgrade;
  onClose: () => void;
}

export function PaymentSheet({upgrade, onClose}: PaymentSheetProps) {
  const {t} = useTranslation('billing');
  const showToast = useToast();
  const {date: today, timeZone} = useCityClock();
  const recordPayment = useRecordPayment();
  const form = useZodForm(paymentSchema, {});
  const paidUntil = useWatch({control: form.control, name: 'paid_until'});

  async function savePayment(values: {paid_until: string}) {
    await recordPayment.mutateAsync({
      businessId: upgrade.business.id,
      paidUntil: values.paid_until,
    });
    showToast({message: t('admin.recorded')});
  }

  return (
    <FormSheet
      form={form}
      title={t('admin.recordPayment')}
      subtitle={upgrade.business.name}
      submitLabel={t('admin.recordPayment')}
      onSubmit={savePayment}
      onClose={onClose}>
      <ChipRow isWrapping>
        {MONTH_COUNTS.map(count => {
          const date = extendPaidUntil(
            upgrade.business_paid_until,
            today,
            count,
          );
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
