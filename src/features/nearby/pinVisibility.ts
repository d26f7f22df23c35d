import type {Coordinates, MapRegion} from '../../platform/types';
import {getDegreesPerPoint, type MapSize} from '../../utils/mapRegion';

/** The selected marker's radius plus a gap, in points. */
const MARKER_CLEARANCE = 32;

export interface MapFrame extends MapSize {
  /** The points that overlays cover from the top edge. */
  topInset: number;
  /** The points that overlays cover from the bottom edge. */
  bottomInset: number;
}

/**
 * Returns `region` panned so that `position` lies midway between the overlays
 * of `frame`, or `region` itself if neither overlay covers `position`.
 */
export function panToUncover(
  region: MapRegion,
  position: Coordinates,
  frame: MapFrame,
): MapRegion {
  const latPerPoint = getDegreesPerPoint(region, frame).lat;
  const positionY =
    frame.height / 2 - (position.lat - region.lat) / latPerPoint;
  const minY = frame.topInset + MARKER_CLEARANCE;
  const maxY = frame.height - frame.bottomInset - MARKER_CLEARANCE;
  if (positionY >= minY && positionY <= maxY) {
    return region;
  }
  const targetY = (minY + maxY) / 2;
  return {...region, lat: region.lat + (targetY - positionY) * latPerPoint};
}
