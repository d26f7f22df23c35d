import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../platform/PlatformContext';
import {applyOpacity} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';

interface ScannerCardProps {
  /** A suspended business cannot stamp, but still hands over rewards. */
  canStamp: boolean;
  onPress: () => void;
}

export function ScannerCard({canStamp, onPress}: ScannerCardProps) {
  const {t} = useTranslation('businessConsole');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();

  return (
    <Pressable onPress={onPress} style={styles.card}>
      <Gradient
        colors={gradients.passport}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      {!isTextLarge && (
        <View style={styles.icon}>
          <Icon name="qrcode-scan" size={28} color="onImage" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="section" color="onImage">
          {t(canStamp ? 'scanner.title' : 'scanner.rewardsTitle')}
        </Text>
        <Text variant="caption" color="onImage">
          {t(canStamp ? 'scanner.subtitle' : 'scanner.rewardsSubtitle')}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} color="onImage" />
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.accentFill,
  },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: applyOpacity(colors.onImage, 0.16),
  },
  texts: {flex: 1, gap: 2},
}));
