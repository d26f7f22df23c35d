import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTimeZone} from '../../../api/useCityClock';
import {IconButton} from '../../../components/IconButton';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {formatTimeAgo} from '../../../i18n/relativeDates';
import {getServerNow} from '../../../services/serverClock';
import {createStyles} from '../../../theme/createStyles';
import {categoryVisuals} from '../../../theme/visuals';
import type {Slide} from '../storySequence';

interface StoryHeaderProps {
  slide: Slide;
  isPaused: boolean;
  onTogglePause: () => void;
}

export function StoryHeader({
  slide: {venue, story},
  isPaused,
  onTogglePause,
}: StoryHeaderProps) {
  const {t} = useTranslation(['stories', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <View style={styles.header}>
      <Photo
        image={venue.cover}
        visual={categoryVisuals[venue.category]}
        size={40}
        radius={20}
      />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="cardTitle"
          color="onImage"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {venue.name}
        </Text>
        <Text variant="caption" color="onImage" maxFontSizeMultiplier={1.4}>
          {formatTimeAgo(story.created_at, {now: getServerNow(), timeZone})}
        </Text>
      </View>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'play' : 'pause')}
        variant="floating"
        onPress={onTogglePause}
      />
      <IconButton
        icon="close"
        label={t('common:actions.close')}
        variant="floating"
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
}));
