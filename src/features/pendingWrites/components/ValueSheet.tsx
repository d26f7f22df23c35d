import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {EmailField} from '../../../components/form/EmailField';
import {RefusalBanner} from '../../../components/form/FailedWriteNotice';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import type {ValueEditor} from '../valueEditors';

interface ValueSheetProps {
  editor: ValueEditor;
  onClose: () => void;
}

/** Corrects a failed write that came from a sheet with one typed value. Mount it to open it. */
export function ValueSheet({editor, onClose}: ValueSheetProps) {
  const {t} = useTranslation('pendingWrites');
  const {failedWrite, field, value, saveValue} = editor;
  const form = useZodForm(z.object({value: field.schema}), {value});
  const fieldProps = {
    control: form.control,
    name: 'value',
    label: field.getLabel(),
  } as const;

  return (
    <FormSheet
      form={form}
      title={t('correct')}
      subtitle={failedWrite.description}
      submitLabel={t('resend')}
      onSubmit={values => saveValue(values.value)}
      onClose={onClose}>
      {failedWrite.error && <RefusalBanner error={failedWrite.error} />}
      {field.isEmail ? (
        <EmailField {...fieldProps} />
      ) : (
        <TextField
          {...fieldProps}
          characterLimit={field.characterLimit}
          multiline={field.characterLimit !== undefined}
        />
      )}
    </FormSheet>
  );
}
