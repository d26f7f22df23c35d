import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {Text} from '../../../components/Text';
import {i18n} from '../../../i18n/i18n';
import {createStyles} from '../../../theme/createStyles';
import {useIsLayoutCompact} from '../../../theme/useIsLayoutCompact';
import {parseTableCode} from '../../../utils/tableCodes';
import {TableCardIllustration} from './TableCardIllustration';

const tableCodeSchema = z.object({
  code: z
    .string()
    .transform(parseTableCode)
    .pipe(z.string({error: () => i18n.t('scan:entry.invalid')})),
});

interface TableCodeFormProps {
  autoFocus: boolean;
  onSubmit: (tableCode: string) => void;
}

export function TableCodeForm({autoFocus, onSubmit}: TableCodeFormProps) {
  const {t} = useTranslation('scan');
  const styles = useStyles();
  const hasIllustration = !useIsLayoutCompact();
  const form = useZodForm(tableCodeSchema, {code: ''});
  const submitCode = form.handleSubmit(({code}) => onSubmit(code));

  return (
    <View style={styles.form}>
      {hasIllustration && <TableCardIllustration highlight="printedCode" />}
      <Text role="heading" variant="section">
        {t('entry.title')}
      </Text>
      <TextField
        control={form.control}
        name="code"
        label={t('entry.label')}
        hint={t('entry.hint')}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
        inputStyle={styles.code}
      />
      <Button label={t('entry.submit')} onPress={submitCode} />
    </View>
  );
}

const useStyles = createStyles(({spacing, typography}) => ({
  form: {gap: spacing.md},
  code: {...typography.figure, letterSpacing: 4, textAlign: 'center'},
}));
