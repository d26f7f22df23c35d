import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {usePlatform} from '../platform/PlatformContext';

/** A pushed screen gains the focus before the screen below it loses it. */
let focusedScreenCount = 0;

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const {keepAwake} = usePlatform();
  useFocusEffect(
    useCallback(() => {
      focusedScreenCount += 1;
      keepAwake.activate();
      return () => {
        focusedScreenCount -= 1;
        if (focusedScreenCount === 0) {
          keepAwake.deactivate();
        }
      };
    }, [keepAwake]),
  );
}
