import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const STORY_DURATION_MS = 6000;

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns one story's progress from 0 to 1 and calls `onComplete` at its end.
 * Time passes while `isPlaying`, the screen is focused and the app is in front.
 */
export function useStoryProgress(isPlaying: boolean, onComplete: () => void) {
  const progress = useSharedValue(0);
  const remainingMs = useRef(STORY_DURATION_MS);
  const completeStory = useEffectEvent(onComplete);
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState,
  );
  const isRunning = isPlaying && isFocused && appState !== 'background';

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const startedAt = Date.now();
    const duration = Math.max(remainingMs.current, 0);
    // The bar is information, so it keeps its duration under reduced motion.
    progress.set(
      withTiming(1, {
        duration,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(() => completeStory(), duration);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      remainingMs.current -= Date.now() - startedAt;
    };
  }, [isRunning, progress]);

  return progress;
}
