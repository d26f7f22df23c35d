import {
  ActivityIndicator,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {InlineIcon, type IconName} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

const labelColors = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  reward: 'onReward',
  destructive: 'onAccent',
  plain: 'accent',
  plainDestructive: 'warning',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  /** `small` is a pill for cards and headers. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const labelColor = labelColors[variant];
  const isSmall = size === 'small';
  // A large label needs the icon's width to stay on one line.
  const isIconHidden = useIsTextLarge() && !isSmall;

  return (
    <Pressable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.target, isLoading && styles.loading, style]}>
      <View style={[styles.face, styles[size], styles[variant]]}>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[labelColor]} />
        )}
        {icon && !isLoading && !isIconHidden && (
          <InlineIcon name={icon} size={isSmall ? 17 : 20} color={labelColor} />
        )}
        <Text
          variant={isSmall ? 'label' : 'button'}
          weight="bold"
          color={labelColor}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, tones, radii, sizes, spacing}) => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  loading: {opacity: 0.85},
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: {flexShrink: 1},
  regular: {
    flexGrow: 1,
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.chip,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: {backgroundColor: colors.accentFill},
  secondary: {backgroundColor: colors.surface, borderColor: colors.border},
  tinted: {
    backgroundColor: tones.accent.background,
    borderColor: tones.accent.border,
  },
  reward: {backgroundColor: colors.rewardFill},
  destructive: {backgroundColor: colors.destructiveFill},
  plain: {paddingHorizontal: spacing.sm},
  plainDestructive: {paddingHorizontal: spacing.sm},
}));
