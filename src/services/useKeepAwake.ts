import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {usePlatform} from '../platform/PlatformContext';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const {keepAwake} = usePlatform();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
