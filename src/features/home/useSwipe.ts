import {useWindowDimensions} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue, withSpring, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {DeckDecision} from '../../store/deckProgressSlice';

/** How far a released card must be from its position to leave the deck. */
export const DECISION_OFFSET = 100;
/** A flick counts as the distance that its velocity covers in this time. */
const PROJECTION_SECONDS = 0.15;
const ACTIVATION_OFFSET = 12;
const EXIT_DURATION_MS = 220;

interface SwipeOptions {
  /** `false` returns a favourited card to the deck, for a guest who must sign in first. */
  canFavourite: boolean;
  onDecide: (decision: DeckDecision) => void;
}

/** Drives a card's horizontal offset on the UI thread: right favourites and left skips. */
export function useSwipe({canFavourite, onDecide}: SwipeOptions) {
  const {width} = useWindowDimensions();
  const offset = useSharedValue(0);
  const isLeaving = useSharedValue(false);
  const hasDragged = useSharedValue(false);

  function swipeCard(decision: DeckDecision) {
    'worklet';
    if (isLeaving.get()) {
      return;
    }
    if (decision === 'favourite' && !canFavourite) {
      offset.set(withSpring(0));
      scheduleOnRN(onDecide, decision);
      return;
    }
    isLeaving.set(true);
    const exitOffset = (decision === 'favourite' ? 1.3 : -1.3) * width;
    offset.set(
      withTiming(exitOffset, {duration: EXIT_DURATION_MS}, () =>
        scheduleOnRN(onDecide, decision),
      ),
    );
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onBegin: () => {
      'worklet';
      hasDragged.set(false);
    },
    onActivate: () => {
      'worklet';
      hasDragged.set(true);
    },
    onUpdate: ({translationX}) => {
      'worklet';
      if (!isLeaving.get()) {
        offset.set(translationX);
      }
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const projectedOffset = translationX + velocityX * PROJECTION_SECONDS;
      if (!canceled && Math.abs(projectedOffset) > DECISION_OFFSET) {
        swipeCard(projectedOffset > 0 ? 'favourite' : 'skip');
      } else if (!isLeaving.get()) {
        offset.set(withSpring(0));
      }
    },
  });

  return {offset, hasDragged, gesture, swipeCard};
}
