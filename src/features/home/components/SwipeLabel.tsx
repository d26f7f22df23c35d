import {useTranslation} from 'react-i18next';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {DeckDecision} from '../../../store/deckProgressSlice';
import {createStyles} from '../../../theme/createStyles';
import {DECISION_OFFSET} from '../useSwipe';

interface SwipeLabelProps {
  decision: DeckDecision;
  offset: SharedValue<number>;
}

/** Names the decision that a drag leads to, fading in as the card moves. */
export function SwipeLabel({decision, offset}: SwipeLabelProps) {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const direction = decision === 'favourite' ? 1 : -1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp((direction * offset.get()) / DECISION_OFFSET, 0, 1),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.label, styles[decision], fadeStyle]}>
      <Icon name={direction > 0 ? 'heart' : 'close'} color="onImage" />
      <Text variant="section" color="onImage">
        {t(`deck.decisions.${decision}`)}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  label: {
    position: 'absolute',
    top: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.onImage,
    pointerEvents: 'none',
  },
  favourite: {
    left: spacing.gutter,
    backgroundColor: colors.destructiveFill,
    transform: [{rotate: '-10deg'}],
  },
  skip: {
    right: spacing.gutter,
    backgroundColor: colors.imageScrim,
    transform: [{rotate: '10deg'}],
  },
}));
