import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {tableLabelSchema} from '../../../api/tableCodes';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {isLabelTaken} from '../tableLabels';

interface RenameTableSheetProps {
  label: string;
  takenLabels: readonly string[];
  onSave: (label: string) => Promise<void>;
  onClose: () => void;
}

export function RenameTableSheet({
  label,
  takenLabels,
  onSave,
  onClose,
}: RenameTableSheetProps) {
  const {t} = useTranslation(['tableCodes', 'common']);
  const labelSchema = tableLabelSchema.refine(
    value => !isLabelTaken(value, takenLabels),
    t('table.labelTaken'),
  );
  const form = useZodForm(z.object({label: labelSchema}), {label});

  return (
    <FormSheet
      form={form}
      title={t('table.rename')}
      submitLabel={t('common:actions.save')}
      onSubmit={values => onSave(values.label)}
      onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="label"
        label={t('table.label')}
        hint={t('table.labelHint')}
      />
    </FormSheet>
  );
}
