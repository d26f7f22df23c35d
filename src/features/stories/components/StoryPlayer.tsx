import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {
  type StoryGroup,
  type StoryReportReason,
  useReportStory,
} from '../../../api/stories';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useIsScreenReaderEnabled} from '../../../components/useIsScreenReaderEnabled';
import {useReportToast} from '../../../components/useReportToast';
import {getServerNow} from '../../../services/serverClock';
import {useMemberAction} from '../../../services/useMemberAction';
import {useAppDispatch} from '../../../store/hooks';
import {recordStoryView} from '../../../store/storyViewsSlice';
import {createStyles} from '../../../theme/createStyles';
import {
  findNextVenueIndex,
  findPreviousVenueIndex,
  type Slide,
} from '../storySequence';
import {usePhotoPrefetch} from '../usePhotoPrefetch';
import {useSlides} from '../useSlides';
import {ReportSheet} from './ReportSheet';
import {StorySlide} from './StorySlide';

const SWIPE_DISTANCE = 60;

interface StoryPlayerProps {
  groups: StoryGroup[];
  startVenueId: string;
}

export function StoryPlayer({groups, startVenueId}: StoryPlayerProps) {
  const {t} = useTranslation('stories');
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showReportToast = useReportToast(t('report.done'));
  const reportStory = useReportStory();
  const {slides, index, selectSlide} = useSlides(groups, startVenueId);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [pauseOverride, setPauseOverride] = useState<boolean>();
  // A screen reader needs longer for a story than the timer allows.
  const isPaused = pauseOverride ?? isScreenReaderEnabled;
  const [isReporting, setIsReporting] = useState(false);
  const startReport = useMemberAction(() => setIsReporting(true));

  usePhotoPrefetch(slides[index + 1]?.story.photo?.large_url);

  function showSlide(newIndex: number) {
    const newSlide = slides[Math.max(newIndex, 0)];
    if (newSlide) {
      selectSlide(newSlide);
    } else {
      navigation.goBack();
    }
  }

  function recordView({story}: Slide, isReported: boolean) {
    const view = {expiresAt: story.expires_at, isReported};
    dispatch(
      recordStoryView({storyId: story.id, view, now: getServerNow().getTime()}),
    );
  }

  async function submitReport(slide: Slide, reason: StoryReportReason) {
    setIsReporting(false);
    await reportStory(
      {storyId: slide.story.id, venueName: slide.venue.name, reason},
      showReportToast,
    );
    recordView(slide, true);
    if (index === slides.length - 1) {
      navigation.goBack();
    }
  }

  const swipeGesture = usePanGesture({
    runOnJS: true,
    minDistance: 20,
    onDeactivate: ({translationX, translationY}) => {
      if (translationY > Math.max(SWIPE_DISTANCE, Math.abs(translationX))) {
        navigation.goBack();
      } else if (translationX < -SWIPE_DISTANCE) {
        showSlide(findNextVenueIndex(slides, index));
      } else if (translationX > SWIPE_DISTANCE) {
        showSlide(findPreviousVenueIndex(slides, index));
      }
    },
  });

  const slide = slides[index];
  if (!slide) {
    return <ExpiredStory venueId={startVenueId} />;
  }
  const venueSlides = slides.filter(({venue}) => venue.id === slide.venue.id);

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.player}>
          <StorySlide
            key={slide.story.id}
            slide={slide}
            storyIndex={venueSlides.indexOf(slide)}
            storyCount={venueSlides.length}
            isPaused={isPaused || isReporting}
            onTogglePause={() => setPauseOverride(!isPaused)}
            onShow={() => recordView(slide, false)}
            onPrevious={() => showSlide(index - 1)}
            onNext={() => showSlide(index + 1)}
            onReport={() => startReport()}
          />
        </View>
      </GestureDetector>
      <ReportSheet
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
        onSelect={reason => submitReport(slide, reason)}
      />
    </>
  );
}

function ExpiredStory({venueId}: {venueId: string}) {
  const {t} = useTranslation('stories');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="timer-sand-complete"
        title={t('expired.title')}
        message={t('expired.message')}
        action={{
          label: t('openVenue'),
          onPress: () => navigation.navigate('Venue', {venueId}),
        }}
      />
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  player: {flex: 1, backgroundColor: colors.background},
}));
