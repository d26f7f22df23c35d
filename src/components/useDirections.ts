import {usePlatform} from '../platform/PlatformContext';
import type {Coordinates} from '../platform/types';
import {buildDirectionsUrl} from '../utils/directions';
import {useOpenUrl} from './useOpenUrl';

/** Returns a function that opens a route to `destination` in the phone's maps app. */
export function useDirections(): (destination: Coordinates) => Promise<void> {
  const {directionsPlatform} = usePlatform();
  const openUrl = useOpenUrl();
  return destination =>
    openUrl(buildDirectionsUrl(destination, directionsPlatform));
}
