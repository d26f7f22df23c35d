import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {useFollowedVenueIds} from '../api/follows';
import {type StoryGroup, useCacheStoryGroups} from '../api/stories';
import {useCityClock} from '../api/useCityClock';
import {usePlatform} from '../platform/PlatformContext';
import {getServerNow} from '../services/serverClock';
import {useAppSelector} from '../store/hooks';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {categoryVisuals} from '../theme/visuals';
import {Photo} from './Photo';
import {Pressable} from './Pressable';
import {
  getShortName,
  getVisibleGroups,
  isGroupSeen,
  sortGroups,
} from './storyGroups';
import {Text} from './Text';

const PHOTO_SIZE = 56;
const BUBBLE_WIDTH = 74;
const MAX_NAME_FONT_SCALE = 1.3;

interface StoryRingProps {
  groups: readonly StoryGroup[];
  style?: StyleProp<ViewStyle>;
}

/** A strip of venues that have stories. It has its own gutter and renders nothing when empty. */
export function StoryRing({groups, style}: StoryRingProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const cacheStoryGroups = useCacheStoryGroups();
  const views = useAppSelector(state => state.storyViews);
  const followedIds = useFollowedVenueIds();
  // Renders each minute, so that a story leaves the strip when it expires.
  useCityClock();

  const ringGroups = sortGroups(
    getVisibleGroups(groups, views, getServerNow()).map(group => ({
      ...group,
      is_followed: followedIds?.includes(group.venue.id) ?? group.is_followed,
    })),
    views,
  );

  function openViewer(startVenueId: string) {
    cacheStoryGroups(ringGroups);
    const venueIds = ringGroups.map(group => group.venue.id);
    navigation.navigate('StoryViewer', {venueIds, startVenueId});
  }

  if (ringGroups.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={ringGroups}
      keyExtractor={group => group.venue.id}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, style]}
      contentContainerStyle={styles.content}
      renderItem={({item}) => (
        <StoryBubble
          group={item}
          isSeen={isGroupSeen(item, views)}
          onPress={() => openViewer(item.venue.id)}
        />
      )}
    />
  );
}

interface StoryBubbleProps {
  group: StoryGroup;
  isSeen: boolean;
  onPress: () => void;
}

function StoryBubble({group: {venue}, isSeen, onPress}: StoryBubbleProps) {
  const {t} = useTranslation('stories');
  const styles = useStyles();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  const {fontScale} = useWindowDimensions();
  const widthScale = Math.min(Math.max(fontScale, 1), MAX_NAME_FONT_SCALE);

  return (
    <Pressable
      aria-label={t(isSeen ? 'ring.seen' : 'ring.unseen', {name: venue.name})}
      onPress={onPress}
      style={[styles.bubble, {width: BUBBLE_WIDTH * widthScale}]}>
      <View style={[styles.ring, isSeen && styles.seenRing]}>
        {!isSeen && (
          <Gradient
            colors={gradients.storyRing}
            start={{x: 0, y: 1}}
            end={{x: 1, y: 0}}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.gap}>
          <Photo
            image={venue.cover}
            visual={categoryVisuals[venue.category]}
            size={PHOTO_SIZE}
            radius={PHOTO_SIZE / 2}
          />
        </View>
      </View>
      <Text
        variant="badge"
        weight={isSeen ? 'regular' : 'semibold'}
        color={isSeen ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        numberOfLines={1}>
        {getShortName(venue.name)}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  list: {flexGrow: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  bubble: {alignItems: 'center', gap: spacing.xs},
  ring: {padding: 2.5, borderRadius: radii.pill, overflow: 'hidden'},
  seenRing: {backgroundColor: colors.border},
  gap: {
    padding: 2.5,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
