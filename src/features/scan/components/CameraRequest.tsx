import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {TableCardIllustration} from './TableCardIllustration';

/** Explains the camera's use before the system asks for permission. */
export function CameraRequest({onAllow}: {onAllow: () => void}) {
  const {t} = useTranslation('scan');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {!isTextLarge && <TableCardIllustration highlight="qrCode" />}
      <View style={[styles.texts, isTextLarge && styles.centeredTexts]}>
        <Text role="heading" variant="section" align="center">
          {t('permission.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('permission.message')}
        </Text>
      </View>
      <Button
        icon="camera"
        label={t('permission.allow')}
        onPress={onAllow}
        style={styles.button}
      />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  texts: {gap: spacing.xs},
  centeredTexts: {flexGrow: 1, justifyContent: 'center'},
  button: {marginBottom: -spacing.sm},
}));
