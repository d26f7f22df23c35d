import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {announceMessage} from './useAnnouncement';

interface QuantityStepperProps {
  /** What is counted, for the buttons' accessible names. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
}

/** Collapses to a single plus button while `value` is 0. */
export function QuantityStepper({
  name,
  value,
  onChange,
  min = 0,
  max = 99,
  disabled = false,
}: QuantityStepperProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isExpanded = value > 0;

  function changeValue(nextValue: number) {
    onChange(nextValue);
    announceMessage(`${name}: ${nextValue}`);
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.pill, isExpanded && styles.expandedPill]} />
      {isExpanded && (
        <>
          <IconButton
            icon="minus"
            variant="plain"
            color="accent"
            label={t('quantity.decrease', {name})}
            disabled={disabled || value <= min}
            onPress={() => changeValue(value - 1)}
          />
          <Text
            variant="button"
            color="accent"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.value}>
            {value}
          </Text>
        </>
      )}
      <IconButton
        icon="plus"
        variant="plain"
        color="accent"
        label={t('quantity.increase', {name})}
        disabled={disabled || value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, tones, radii, spacing}) => ({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  pill: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  expandedPill: {
    backgroundColor: tones.accent.background,
    borderColor: tones.accent.border,
  },
  value: {
    minWidth: 20,
    marginHorizontal: -6,
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
}));
