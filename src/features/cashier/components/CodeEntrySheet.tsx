import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {i18n} from '../../../i18n/i18n';
import {createStyles} from '../../../theme/createStyles';
import {type LoyaltyCode, parseTypedCode} from '../../../utils/loyaltyCodes';

const codeSchema = z.object({
  code: z
    .string()
    .transform(parseTypedCode)
    .pipe(
      z.custom<LoyaltyCode>(Boolean, {
        error: () => i18n.t('cashier:entry.invalid'),
      }),
    ),
});

interface CodeEntrySheetProps {
  onSubmit: (code: LoyaltyCode) => void;
  onClose: () => void;
}

export function CodeEntrySheet({onSubmit, onClose}: CodeEntrySheetProps) {
  const {t} = useTranslation('cashier');
  const styles = useStyles();
  const form = useZodForm(codeSchema, {code: ''});
  const submitCode = form.handleSubmit(({code}) => onSubmit(code));

  return (
    <BottomSheet
      isVisible
      title={t('typeCode')}
      onClose={onClose}
      footer={<Button label={t('entry.submit')} onPress={submitCode} />}>
      <TextField
        control={form.control}
        name="code"
        label={t('entry.label')}
        hint={t('entry.hint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
        inputStyle={styles.code}
      />
    </BottomSheet>
  );
}

const useStyles = createStyles(({typography}) => ({
  code: {...typography.section, letterSpacing: 2, textAlign: 'center'},
}));
