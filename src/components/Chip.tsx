import {View} from 'react-native';
import {applyOpacity} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {Icon, type IconName} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** Default: `checkbox` when `isSelected` is given, otherwise `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  disabled,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View style={styles.ground}>
        <View style={[styles.chip, isSelected && styles.selected]}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text
            variant="label"
            weight={isSelected ? 'bold' : 'semibold'}
            color={color}
            style={styles.label}>
            {label}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, tones, radii, sizes, spacing}) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  // Opaque, so that the tint of a selected chip stays legible over a map.
  ground: {borderRadius: radii.pill, backgroundColor: colors.surface},
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    backgroundColor: tones.accent.background,
    borderColor: applyOpacity(colors.accent, 0.5),
  },
  label: {flexShrink: 1},
}));
