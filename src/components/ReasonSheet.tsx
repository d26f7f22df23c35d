import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {MAX_REASON_LENGTH, reasonSchema} from '../api/adminConsole';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import {FormSheet} from './form/FormSheet';
import {TextField} from './form/TextField';
import {useZodForm} from './form/useZodForm';

const formSchema = z.object({reason: reasonSchema});

interface ReasonSheetProps {
  title: string;
  subtitle: string;
  /** Says who reads the reason. Default: the business's owner. */
  hint?: string;
  /** Common reasons. A tap puts one in the field, where it can be extended. */
  suggestions?: readonly string[];
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks an editor for the reason of an adverse decision. */
export function ReasonSheet({
  hint,
  suggestions,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps) {
  const {t} = useTranslation('adminConsole');
  const form = useZodForm(formSchema, {reason: ''});
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      isDestructive
      onSubmit={({reason}) => onSubmit(reason)}>
      {suggestions && (
        <ChipRow isWrapping>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() =>
                form.setValue('reason', suggestion, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={hint ?? t('reasonHint')}
        characterLimit={MAX_REASON_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
