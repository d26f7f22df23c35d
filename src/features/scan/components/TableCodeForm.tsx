import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {i18n} from '../../../i18n/i18n';
import {createStyles} from '../../../theme/createStyles';
import {parseTableCode} from '../../../utils/tableCodes';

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
  const form = useZodForm(tableCodeSchema, {code: ''});
  const submitCode = form.handleSubmit(({code}) => onSubmit(code));

  return (
    <Card style={styles.card}>
      <IconTile icon="table-chair" size={48} />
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
    </Card>
  );
}

const useStyles = createStyles(({spacing, typography}) => ({
  card: {gap: spacing.md},
  code: {...typography.figure, letterSpacing: 4, textAlign: 'center'},
}));
