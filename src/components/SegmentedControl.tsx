import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={ariaLabel}
      style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                maxFontSizeMultiplier={1.4}
                variant="label"
                color={isSelected ? 'accent' : 'textSecondary'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, tones, radii, sizes, spacing}) => ({
  control: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.hero - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    backgroundColor: tones.accent.background,
    borderColor: tones.accent.border,
  },
}));
