import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'accentFill',
  height = 6,
  style,
}: ProgressBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {height}, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: {height: '100%', borderRadius: radii.pill},
}));
