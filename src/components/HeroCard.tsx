import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {Icon, type IconName} from './Icon';

interface HeroCardProps {
  /** Text on the card takes the `onImage` colour. */
  children: ReactNode;
  gradient?: 'passport' | 'feature';
  /** Drawn large and faint in the top corner. */
  watermark?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** The gradient card that leads a screen. */
export function HeroCard({
  children,
  gradient = 'passport',
  watermark,
  style,
}: HeroCardProps) {
  const styles = useStyles();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  return (
    <View style={[styles.card, style]}>
      <Gradient
        colors={gradients[gradient]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      {watermark && (
        <Icon
          name={watermark}
          size={190}
          color="onImage"
          style={styles.watermark}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.accentFill,
  },
  watermark: {position: 'absolute', top: -16, right: -28, opacity: 0.08},
}));
