import {useLinkTo} from '@react-navigation/native';

/** Returns a function that opens a link path, such as `/venues/ID`, in the app. */
export function useOpenLink(): (path: string) => void {
  return useLinkTo();
}
