import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {DeckCard} from '../../../api/feed';
import {getTargetTitle} from '../../../api/targets';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {useOpenTarget} from '../../../components/useOpenTarget';
import {usePlatform} from '../../../platform/PlatformContext';
import type {Coordinates} from '../../../platform/types';
import type {DeckDecision} from '../../../store/deckProgressSlice';
import {useIsMember} from '../../../store/sessionSlice';
import {applyOpacity} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {useSwipe} from '../useSwipe';
import {DeckFacts} from './DeckFacts';
import {DeckPhoto} from './DeckPhoto';
import {SwipeLabel} from './SwipeLabel';

export const CARD_HEIGHT = 300;
const MIN_FULL_CARD_SCREEN_HEIGHT = 660;
const SHADE_HEIGHT = 96;
const DEGREES_PER_POINT = 0.04;

interface SwipeCardProps {
  card: DeckCard;
  position: Coordinates | null;
  onDecide: (decision: DeckDecision) => void;
  /** Absent on the first card. */
  onUndo?: () => void;
}

export function SwipeCard({card, position, onDecide, onUndo}: SwipeCardProps) {
  const {t} = useTranslation(['home', 'common']);
  const styles = useStyles();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  const isScreenShort =
    useWindowDimensions().height < MIN_FULL_CARD_SCREEN_HEIGHT;
  const isTextLarge = useIsTextLarge();
  const openTarget = useOpenTarget();
  const {offset, hasDragged, gesture, swipeCard} = useSwipe({
    canFavourite: useIsMember(),
    onDecide,
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offset.get()},
      {rotate: `${offset.get() * DEGREES_PER_POINT}deg`},
    ],
  }));
  const {target, reason, interest} = card;
  const title = getTargetTitle(target);

  function openCard() {
    // The finger stays on the card during a drag, so its release can also count as a press.
    if (!hasDragged.get()) {
      openTarget(target.type, target.summary.id);
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View testID="deck-card" style={[styles.card, dragStyle]}>
        <DeckPhoto card={card} />
        <Pressable
          onPress={openCard}
          style={[styles.body, isScreenShort && styles.compactBody]}>
          <Badge
            tone="image"
            icon="creation"
            label={
              interest
                ? t(`deck.interests.${interest}`)
                : t(`deck.reasons.${reason}`)
            }
            style={onUndo && styles.reasonBesideUndo}
          />
          <View style={styles.texts}>
            <Gradient
              colors={gradients.imageOverlay}
              locations={[0, isTextLarge ? 0.45 : 0.7]}
              style={styles.shade}
            />
            <Text variant="figure" color="onImage" numberOfLines={3}>
              {title}
            </Text>
            <View style={isTextLarge ? styles.factsAboveActions : styles.facts}>
              <DeckFacts target={target} position={position} />
            </View>
          </View>
        </Pressable>
        {onUndo && (
          <IconButton
            icon="undo"
            variant="floating"
            label={t('common:actions.undo')}
            onPress={onUndo}
            style={styles.undo}
          />
        )}
        <View style={styles.actions}>
          <IconButton
            icon="close"
            variant="floating"
            label={t('deck.skip', {title})}
            onPress={() => swipeCard('skip')}
            style={styles.skip}
          />
          <IconButton
            icon="heart"
            variant="floating"
            color="destructiveFill"
            label={t('deck.favourite', {title})}
            onPress={() => swipeCard('favourite')}
            style={styles.favourite}
          />
        </View>
        <SwipeLabel decision="favourite" offset={offset} />
        <SwipeLabel decision="skip" offset={offset} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  card: {borderRadius: radii.hero, overflow: 'hidden'},
  body: {
    minHeight: CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: SHADE_HEIGHT,
    padding: spacing.lg,
    // Overrides the pressed state, which would fade the text throughout a drag.
    opacity: 1,
  },
  // Keeps the buttons above the tab bar of a small phone.
  compactBody: {minHeight: 248, gap: spacing.xxl},
  reasonBesideUndo: {marginRight: sizes.touchTarget + spacing.xs},
  texts: {gap: spacing.xs},
  // Sized by the text, so that it still covers the title at a large font scale.
  shade: {
    position: 'absolute',
    top: -SHADE_HEIGHT,
    left: -spacing.lg,
    right: -spacing.lg,
    bottom: -spacing.lg,
  },
  // Leaves the corner to the two buttons.
  facts: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
    marginRight: 2 * sizes.touchTarget + spacing.lg,
  },
  factsAboveActions: {gap: 2, marginBottom: sizes.touchTarget + spacing.xs},
  undo: {position: 'absolute', top: spacing.md, right: spacing.md},
  actions: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  skip: {backgroundColor: applyOpacity(colors.onImage, 0.22)},
  favourite: {backgroundColor: colors.onImage},
}));
