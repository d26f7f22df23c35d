import {memo, useCallback, useMemo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  type MemberCredential,
  useMemberCredential,
} from '../../../api/memberCredential';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {QrCode} from '../../../components/QrCode';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../platform/PlatformContext';
import {getServerNow} from '../../../services/serverClock';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {buildQrValue, formatLoyaltyCode} from '../../../utils/loyaltyCodes';
import {
  generateMemberCode,
  getSecondsUntilNextCode,
  STEP_SECONDS,
} from '../memberCode';

const CLOCK_POLL_INTERVAL_MS = 250;

const MemoizedQrCode = memo(QrCode);

export function MemberCodeCard({isVisible}: {isVisible: boolean}) {
  const {t} = useTranslation(['passport', 'common']);
  const styles = useStyles();
  const {colors, gradients} = useTheme();
  const {Gradient} = usePlatform();
  const {
    data: credential,
    isError,
    isFetching,
    refetch,
  } = useMemberCredential();

  function renderContent() {
    if (credential) {
      return <RotatingCode credential={credential} isVisible={isVisible} />;
    }
    if (isError && !isFetching) {
      return (
        <>
          <Icon name="qrcode-remove" size={48} color="onImage" />
          <Text color="onImage" align="center">
            {t('code.unavailable')}
          </Text>
          <Button
            label={t('common:actions.retry')}
            variant="reward"
            onPress={() => refetch()}
            style={styles.retry}
          />
        </>
      );
    }
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.onImage}
      />
    );
  }

  return (
    <View style={styles.card}>
      <Gradient
        colors={gradients.passport}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>{renderContent()}</View>
    </View>
  );
}

function getEpochSeconds(): number {
  return Math.floor(getServerNow().getTime() / 1000);
}

function useEpochSeconds(isTicking: boolean): number {
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = isTicking
        ? setInterval(listener, CLOCK_POLL_INTERVAL_MS)
        : undefined;
      return () => clearInterval(timer);
    },
    [isTicking],
  );
  return useSyncExternalStore(subscribeToClock, getEpochSeconds);
}

interface RotatingCodeProps {
  credential: MemberCredential;
  isVisible: boolean;
}

function RotatingCode({credential, isVisible}: RotatingCodeProps) {
  const {t} = useTranslation('passport');
  const styles = useStyles();
  const epochSeconds = useEpochSeconds(isVisible);
  const seconds = getSecondsUntilNextCode(epochSeconds);
  const stepStartSeconds = epochSeconds - (epochSeconds % STEP_SECONDS);
  const code = useMemo(
    () =>
      ({
        kind: 'member',
        value: generateMemberCode(credential, stepStartSeconds),
      }) as const,
    [credential, stepStartSeconds],
  );

  return (
    <>
      <MemoizedQrCode value={buildQrValue(code)} label={t('code.qrLabel')} />
      <Text
        testID="member-code"
        variant="section"
        color="onImage"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.code}>
        {formatLoyaltyCode(code)}
      </Text>
      <ProgressBar
        progress={seconds / STEP_SECONDS}
        color="rewardFill"
        height={4}
        style={styles.countdown}
      />
      <Text
        variant="caption"
        color="onImage"
        align="center"
        style={styles.instruction}>
        {t('code.instruction', {seconds})}
      </Text>
    </>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.accentFill,
  },
  content: {
    minHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  retry: {marginTop: spacing.md},
  code: {marginTop: spacing.xs, letterSpacing: 2},
  countdown: {width: 196, backgroundColor: colors.imageScrim},
  instruction: {fontVariant: ['tabular-nums']},
}));
