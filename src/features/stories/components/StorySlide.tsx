import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {usePlatform} from '../../../platform/PlatformContext';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {joinDetails} from '../../../utils/text';
import type {Slide} from '../storySequence';
import {useStoryProgress} from '../useStoryProgress';
import {StoryHeader} from './StoryHeader';
import {StoryProgressBars} from './StoryProgressBars';

const HOLD_DELAY_MS = 250;

interface StorySlideProps {
  slide: Slide;
  storyIndex: number;
  storyCount: number;
  isPaused: boolean;
  onTogglePause: () => void;
  /** Called once the photo is on screen. */
  onShow: () => void;
  onPrevious: () => void;
  onNext: () => void;
  onReport: () => void;
}

export function StorySlide({
  slide,
  storyIndex,
  storyCount,
  isPaused,
  onTogglePause,
  onShow,
  onPrevious,
  onNext,
  onReport,
}: StorySlideProps) {
  const {story, venue} = slide;
  const {t} = useTranslation('stories');
  const styles = useStyles();
  const {colors, gradients, spacing} = useTheme();
  const {Gradient} = usePlatform();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isHeld, setIsHeld] = useState(false);
  const [photoStatus, setPhotoStatus] = useState<
    'loading' | 'loaded' | 'failed'
  >(story.photo ? 'loading' : 'failed');
  const progress = useStoryProgress(
    photoStatus !== 'loading' && !isPaused && !isHeld,
    onNext,
  );
  useAnnouncement(joinDetails([venue.name, story.caption]));

  // A long press suppresses `onPress`, so releasing a hold does not change the story.
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };

  return (
    <View style={styles.slide}>
      {story.photo && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image
            source={{uri: story.photo.small_url}}
            blurRadius={24}
            style={StyleSheet.absoluteFill}
          />
          <Image
            source={{uri: story.photo.large_url}}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            onLoad={() => {
              setPhotoStatus('loaded');
              onShow();
            }}
            onError={() => setPhotoStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.status}>
        {photoStatus === 'loading' && (
          <ActivityIndicator aria-hidden size="large" color={colors.onImage} />
        )}
        {photoStatus === 'failed' && (
          <Text color="onImage">{t('photoFailed')}</Text>
        )}
      </View>
      <View style={[styles.panel, {paddingTop: insets.top + spacing.sm}]}>
        <Gradient
          colors={[...gradients.imageOverlay].reverse()}
          style={styles.topScrim}
        />
        <StoryProgressBars
          storyIndex={storyIndex}
          storyCount={storyCount}
          progress={progress}
        />
        <StoryHeader
          slide={slide}
          isPaused={isPaused}
          onTogglePause={onTogglePause}
        />
      </View>
      <View style={styles.tapZones}>
        <Pressable
          {...holdProps}
          aria-label={t('previous')}
          onPress={onPrevious}
          style={styles.previousZone}
        />
        <Pressable
          {...holdProps}
          aria-label={t('next')}
          onPress={onNext}
          style={styles.nextZone}
        />
      </View>
      <View style={[styles.panel, {paddingBottom: insets.bottom + spacing.md}]}>
        <Gradient
          colors={gradients.imageOverlay}
          locations={[0, 0.6]}
          style={styles.bottomScrim}
        />
        {Boolean(story.caption) && (
          <Text
            variant="section"
            weight="bold"
            color="onImage"
            maxFontSizeMultiplier={1.5}>
            {story.caption}
          </Text>
        )}
        <View style={styles.actions}>
          <Button
            label={t('openVenue')}
            icon="storefront-outline"
            onPress={() => navigation.navigate('Venue', {venueId: venue.id})}
            style={styles.venueButton}
          />
          <IconButton
            icon="flag-outline"
            label={t('report.action')}
            onPress={onReport}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  slide: {flex: 1, overflow: 'hidden'},
  status: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {gap: spacing.md, paddingHorizontal: spacing.lg},
  topScrim: {position: 'absolute', top: 0, left: 0, right: 0, bottom: -48},
  bottomScrim: {position: 'absolute', top: -96, left: 0, right: 0, bottom: 0},
  tapZones: {flex: 1, flexDirection: 'row'},
  previousZone: {flex: 1},
  nextZone: {flex: 2},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  venueButton: {flex: 1},
}));
