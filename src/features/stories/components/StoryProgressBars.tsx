import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {applyOpacity} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';

interface StoryProgressBarsProps {
  storyIndex: number;
  storyCount: number;
  progress: SharedValue<number>;
}

export function StoryProgressBars({
  storyIndex,
  storyCount,
  progress,
}: StoryProgressBarsProps) {
  const {t} = useTranslation('stories');
  const styles = useStyles();
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.get()}],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress', {number: storyIndex + 1, total: storyCount})}
      style={styles.bars}>
      {Array.from({length: storyCount}, (_, index) => (
        <View key={index} style={styles.track}>
          {index <= storyIndex && (
            <Animated.View
              style={[styles.fill, index === storyIndex && progressStyle]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  bars: {flexDirection: 'row', gap: spacing.xs},
  track: {
    flex: 1,
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.onImage, 0.35),
  },
  fill: {flex: 1, transformOrigin: 'left', backgroundColor: colors.onImage},
}));
