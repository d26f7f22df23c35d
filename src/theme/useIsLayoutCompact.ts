import {useWindowDimensions} from 'react-native';
import {useIsTextLarge} from './useIsTextLarge';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether a narrow screen or a large font scale leaves little room for decoration. */
export function useIsLayoutCompact(): boolean {
  const {width} = useWindowDimensions();
  return useIsTextLarge() || width < MIN_REGULAR_WIDTH;
}
