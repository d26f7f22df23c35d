import {type StyleProp, View, type ViewStyle} from 'react-native';
import {applyOpacity, type ColorName} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {Icon, type IconName} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

const MAX_BADGE_COUNT = 9;

const iconColors = {
  surface: 'text',
  floating: 'onImage',
  accent: 'onAccent',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. Include `badgeCount` in it. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over a photo or the camera. */
  variant?: keyof typeof iconColors;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = iconColors[variant],
  badgeCount = 0,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}>
      <Icon name={icon} size={22} color={color} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // The border outlines the button on a dark image.
  floating: {
    backgroundColor: colors.imageScrim,
    borderWidth: 1,
    borderColor: applyOpacity(colors.onImage, 0.16),
  },
  accent: {backgroundColor: colors.accentFill},
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.destructiveFill,
  },
}));
