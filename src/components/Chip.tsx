import {View} from 'react-native';
import {applyOpacity} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import type {Visual} from '../theme/visuals';
import {InlineIcon, type IconName} from './Icon';
import {Photo} from './Photo';
import {Pressable} from './Pressable';
import {Text} from './Text';

const VISUAL_SIZE = 28;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A coloured icon in place of `icon`. It becomes a check mark when selected. */
  visual?: Visual;
  isSelected?: boolean;
  /** Default: `checkbox` when `isSelected` is given, otherwise `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  visual,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  disabled,
}: ChipProps) {
  const styles = useStyles();
  const restingColor = visual ? 'text' : 'textSecondary';
  const color = isSelected ? 'accent' : restingColor;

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
          {icon && <InlineIcon name={icon} size={16} color={color} />}
          {visual && (
            <Photo
              visual={isSelected ? {...visual, icon: 'check-bold'} : visual}
              size={VISUAL_SIZE}
              radius={VISUAL_SIZE / 2}
              style={styles.visual}
            />
          )}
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
    // Keeps wrapped rows apart when large text makes a chip as tall as its target.
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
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
  visual: {marginLeft: -10},
  label: {flexShrink: 1},
}));
