import {useTapCounter} from '../api/taps';
import {usePlatform} from '../platform/PlatformContext';
import type {Coordinates} from '../platform/types';
import {buildDirectionsUrl} from '../utils/directions';
import {useOpenUrl} from './useOpenUrl';

/**
 * Returns a function that opens a route to `destination` in the phone's maps
 * app. With a `venueId` it counts the tap for that venue's report card; the
 * server ignores the ID of any other kind of target.
 */
export function useDirections() {
  const {directionsPlatform} = usePlatform();
  const openUrl = useOpenUrl();
  const countTap = useTapCounter();
  return (destination: Coordinates, venueId?: string): Promise<void> => {
    if (venueId) {
      countTap(venueId, 'directions');
    }
    return openUrl(buildDirectionsUrl(destination, directionsPlatform));
  };
}
