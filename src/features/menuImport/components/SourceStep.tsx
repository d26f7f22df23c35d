import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/form/Field';
import {Input} from '../../../components/Input';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {ExampleTable} from './ExampleTable';

interface SourceStepProps {
  pastedText: string;
  error?: string;
  isBusy: boolean;
  onChangePastedText: (text: string) => void;
  onPickFile: () => void;
}

export function SourceStep({
  pastedText,
  error,
  isBusy,
  onChangePastedText,
  onPickFile,
}: SourceStepProps) {
  const {t} = useTranslation('menuImport');
  const styles = useStyles();

  return (
    <>
      {error !== undefined && <Banner tone="warning" message={error} />}
      <Card>
        <View style={styles.fileCard}>
          <ExampleTable />
          <Button
            label={t('source.pickFile')}
            icon="file-upload-outline"
            disabled={isBusy}
            onPress={onPickFile}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('source.limits')}
          </Text>
        </View>
      </Card>
      <Field label={t('source.pasteLabel')} hint={t('source.pasteHint')}>
        <Input
          multiline
          aria-label={t('source.pasteLabel')}
          autoCapitalize="none"
          autoCorrect={false}
          value={pastedText}
          onChangeText={onChangePastedText}
          inputStyle={styles.pasteInput}
        />
      </Field>
    </>
  );
}

const useStyles = createStyles(({spacing, typography}) => ({
  fileCard: {gap: spacing.md},
  pasteInput: {maxHeight: 200, fontSize: typography.caption.fontSize},
}));
