import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useCreateTables} from '../../../api/tableCodes';
import {Banner} from '../../../components/Banner';
import {FormSheet} from '../../../components/form/FormSheet';
import {NumberField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {
  buildNumberedLabels,
  MAX_BATCH_SIZE,
  MAX_PREFIX_LENGTH,
} from '../tableLabels';

const DEFAULT_TABLE_COUNT = 10;

const batchSchema = z.object({
  prefix: z.string().trim().min(1).max(MAX_PREFIX_LENGTH),
  count: z.number().int().min(1).max(MAX_BATCH_SIZE),
});

interface AddTablesSheetProps {
  businessId: string;
  takenLabels: readonly string[];
  onClose: () => void;
}

export function AddTablesSheet({
  businessId,
  takenLabels,
  onClose,
}: AddTablesSheetProps) {
  const {t} = useTranslation('tableCodes');
  const createTables = useCreateTables();
  const form = useZodForm(batchSchema, {
    prefix: t('add.defaultPrefix'),
    count: takenLabels.length > 0 ? 1 : DEFAULT_TABLE_COUNT,
  });
  const {data: batch} = batchSchema.safeParse(
    useWatch({control: form.control}),
  );
  const labels = batch
    ? buildNumberedLabels(batch.prefix, batch.count, takenLabels)
    : [];

  return (
    <FormSheet
      form={form}
      title={t('add.title')}
      submitLabel={t('add.submit')}
      onSubmit={() => createTables({businessId, labels})}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="prefix"
        label={t('add.prefix')}
        hint={t('add.prefixHint')}
      />
      <NumberField control={form.control} name="count" label={t('add.count')} />
      {labels.length > 0 && (
        <Banner icon="qrcode" message={summarizeLabels(labels)} />
      )}
    </FormSheet>
  );
}

function summarizeLabels(labels: readonly string[]): string {
  return labels.length > 3
    ? `${labels[0]}, ${labels[1]} … ${labels[labels.length - 1]}`
    : labels.join(', ');
}
