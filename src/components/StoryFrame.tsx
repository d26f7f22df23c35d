import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {contentVisuals} from '../theme/visuals';
import type {PhotoSource} from './Photo';
import {Text} from './Text';

export const STORY_FRAME_SIZE = {width: 200, height: 340};
const MAX_FRAME_SCALE = 1.5;

interface StoryFrameProps {
  photo: PhotoSource | null;
  venueName?: string;
  caption: string;
}

/** A still of a story, uncropped as in the viewer, for its author and for a moderator. */
export function StoryFrame({photo, venueName, caption}: StoryFrameProps) {
  const styles = useStyles();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  // The frame grows with the text, so that the caption does not cover the photo.
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FRAME_SCALE);
  return (
    <View
      style={[
        styles.frame,
        {
          width: STORY_FRAME_SIZE.width * scale,
          minHeight: STORY_FRAME_SIZE.height * scale,
        },
      ]}>
      {photo && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image
            source={{uri: photo.small_url}}
            blurRadius={24}
            style={StyleSheet.absoluteFill}
          />
          <Image
            source={{uri: photo.medium_url}}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.panel}>
        <Gradient
          colors={[...gradients.imageOverlay].reverse()}
          style={styles.topScrim}
        />
        <View style={styles.progress} />
        <Text variant="caption" weight="bold" color="onImage" numberOfLines={1}>
          {venueName}
        </Text>
      </View>
      {Boolean(caption) && (
        <View style={styles.panel}>
          <Gradient
            colors={gradients.imageOverlay}
            locations={[0, 0.6]}
            style={styles.bottomScrim}
          />
          <Text variant="label" color="onImage">
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  frame: {
    maxWidth: '100%',
    alignSelf: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: contentVisuals.image.color,
  },
  panel: {gap: spacing.sm, padding: spacing.md},
  progress: {height: 2, borderRadius: 1, backgroundColor: colors.onImage},
  topScrim: {position: 'absolute', top: 0, left: 0, right: 0, bottom: -24},
  bottomScrim: {position: 'absolute', top: -48, left: 0, right: 0, bottom: 0},
}));
