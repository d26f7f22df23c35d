import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the font scale is so large that a row should give its whole width to its text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
