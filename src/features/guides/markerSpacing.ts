import type {Coordinates} from '../../platform/types';

const DIRECTION_COUNT = 12;
const SEARCH_STEP_POINTS = 4;

interface Point {
  x: number;
  y: number;
}

/** Returns the point nearest to `origin` that is at least `spacing` from every occupied point. */
function findFreePoint(
  origin: Point,
  occupiedPoints: readonly Point[],
  spacing: number,
): Point {
  for (let radius = 0; ; radius += SEARCH_STEP_POINTS) {
    for (let direction = 0; direction < DIRECTION_COUNT; direction += 1) {
      const angle = (2 * Math.PI * direction) / DIRECTION_COUNT;
      const x = origin.x + radius * Math.cos(angle);
      const y = origin.y + radius * Math.sin(angle);
      const isOccupied = occupiedPoints.some(
        point => Math.hypot(point.x - x, point.y - y) < spacing,
      );
      if (!isOccupied) {
        return {x, y};
      }
    }
  }
}

/**
 * Returns `markers` with their centres at least `spacing` points apart. A
 * marker moves only if it would overlap an earlier one.
 */
export function separateMarkers<Marker extends {coordinates: Coordinates}>(
  markers: readonly Marker[],
  degreesPerPoint: Coordinates,
  spacing: number,
): Marker[] {
  // An empty region would give NaN coordinates.
  if (degreesPerPoint.lat === 0) {
    return [...markers];
  }
  const occupiedPoints: Point[] = [];
  return markers.map(marker => {
    const origin = {
      x: marker.coordinates.lng / degreesPerPoint.lng,
      y: marker.coordinates.lat / degreesPerPoint.lat,
    };
    const point = findFreePoint(origin, occupiedPoints, spacing);
    occupiedPoints.push(point);
    return {
      ...marker,
      coordinates: {
        lat: point.y * degreesPerPoint.lat,
        lng: point.x * degreesPerPoint.lng,
      },
    };
  });
}
