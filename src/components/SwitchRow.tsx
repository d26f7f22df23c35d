import {type StyleProp, View, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStyles} from '../theme/createStyles';
import {useIsLayoutCompact} from '../theme/useIsLayoutCompact';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Pressable} from './Pressable';
import {Text} from './Text';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onValueChange,
  disabled,
  style,
}: SwitchRowProps) {
  const styles = useStyles();
  const isLayoutCompact = useIsLayoutCompact();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 160})},
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}>
      {icon && !isLayoutCompact && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: {backgroundColor: colors.accentFill},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));
