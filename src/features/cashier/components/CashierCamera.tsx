import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BackButton} from '../../../components/BackButton';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {Viewfinder} from '../../../components/Viewfinder';
import {usePlatform} from '../../../platform/PlatformContext';
import type {CameraAccess} from '../../../services/useCameraAccess';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import type {ScanOutcome} from '../scanOutcome';

const viewfinderTones = {
  checking: 'neutral',
  undone: 'neutral',
  stamped: 'success',
  validVoucher: 'success',
  collectedVoucher: 'success',
  foreignCode: 'warning',
  noProgram: 'warning',
  failed: 'warning',
} as const;

interface CashierCameraProps {
  camera: CameraAccess;
  subtitle: string;
  outcome: ScanOutcome | null;
  isPaused: boolean;
  onCodeScanned: (qrValue: string) => void;
  onTypeCode: () => void;
}

export function CashierCamera({
  camera,
  subtitle,
  outcome,
  isPaused,
  onCodeScanned,
  onTypeCode,
}: CashierCameraProps) {
  const {t} = useTranslation('cashier');
  const styles = useStyles();
  const {gradients} = useTheme();
  const insets = useSafeAreaInsets();
  const {Gradient, QrScanner} = usePlatform();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraReady = camera.status === 'ready';

  return (
    <View style={[styles.container, {paddingTop: insets.top}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {isCameraReady && (
        <QrScanner
          isActive={isFocused && !isPaused}
          isTorchOn={isTorchOn}
          onCodeScanned={onCodeScanned}
          onUnavailable={camera.markUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Gradient
        colors={gradients.imageOverlay}
        start={{x: 0.5, y: 1}}
        end={{x: 0.5, y: 0}}
        style={styles.headerScrim}
      />
      <View style={styles.header}>
        <BackButton variant="floating" />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="section"
            color="onImage"
            numberOfLines={1}>
            {t('title')}
          </Text>
          <Text
            variant="caption"
            color="onImage"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        </View>
        {isCameraReady && (
          <IconButton
            variant={isTorchOn ? 'accent' : 'floating'}
            icon="flashlight"
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
        <IconButton
          variant="floating"
          icon="keyboard-outline"
          label={t('typeCode')}
          onPress={onTypeCode}
        />
      </View>
      {isCameraReady ? (
        <View style={styles.center}>
          <Viewfinder
            tone={outcome ? viewfinderTones[outcome.type] : 'neutral'}
          />
        </View>
      ) : (
        <CameraFallback camera={camera} onTypeCode={onTypeCode} />
      )}
    </View>
  );
}

function CameraFallback({
  camera,
  onTypeCode,
}: {
  camera: CameraAccess;
  onTypeCode: () => void;
}) {
  const {t} = useTranslation(['cashier', 'common']);
  const styles = useStyles();
  const {status} = camera;
  if (status === 'checking' || status === 'ready') {
    return null;
  }
  return (
    <ScrollView contentContainerStyle={styles.fallback}>
      <Icon
        name={status === 'undetermined' ? 'qrcode-scan' : 'camera-off-outline'}
        size={44}
        color="onImage"
      />
      <Text role="heading" variant="section" color="onImage" align="center">
        {t(`camera.${status}.title`)}
      </Text>
      <Text color="onImage" align="center">
        {t(`camera.${status}.message`)}
      </Text>
      {status === 'undetermined' ? (
        <Button
          icon="camera"
          label={t('camera.allow')}
          onPress={camera.requestAccess}
          style={styles.fallbackButton}
        />
      ) : (
        <Button
          icon="keyboard-outline"
          label={t('typeCode')}
          onPress={onTypeCode}
          style={styles.fallbackButton}
        />
      )}
      {status === 'denied' && (
        <Button
          variant="secondary"
          label={t('common:actions.openSettings')}
          onPress={camera.openSettings}
          style={styles.fallbackButton}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  container: {flex: 1, paddingBottom: radii.hero},
  headerScrim: {position: 'absolute', top: 0, right: 0, left: 0, height: 180},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: {flex: 1, marginLeft: spacing.xs},
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  fallback: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  fallbackButton: {width: 280, maxWidth: '100%'},
}));
