import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {Card} from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width,
  height = 14,
  radius = 8,
  style,
}: SkeletonProps) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.surfaceMuted,
        },
        pulseStyle,
        style,
      ]}
    />
  );
}

interface SkeletonListProps {
  rowCount?: number;
  /** `row` matches `MediaRow` and `card` matches `MediaCard`. */
  variant?: 'row' | 'card';
  style?: StyleProp<ViewStyle>;
}

/** Cards with a photo and two lines, announced as loading. */
export function SkeletonList({
  rowCount = 5,
  variant = 'row',
  style,
}: SkeletonListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, style]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card
          key={index}
          padding="none"
          style={variant === 'row' && styles.row}>
          {variant === 'row' ? (
            <Skeleton width={60} height={60} radius={12} />
          ) : (
            <Skeleton height="auto" radius={0} style={styles.cover} />
          )}
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  list: {gap: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  cover: {aspectRatio: 16 / 9},
  lines: {flexGrow: 1, gap: 10, padding: spacing.md},
}));
