interface Position {
  lat: number;
  lng: number;
}

interface Region extends Position {
  latDelta: number;
  lngDelta: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

const MIN_DELTA_DEGREES = 0.008;
const PADDING_FACTOR = 1.6;

function getSpan(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    center: (min + max) / 2,
    delta: Math.max((max - min) * PADDING_FACTOR, MIN_DELTA_DEGREES),
  };
}

/** Returns a region that contains all of `positions`, which must not be empty, with a margin. */
export function getBoundingRegion(positions: readonly Position[]): Region {
  const lat = getSpan(positions.map(position => position.lat));
  const lng = getSpan(positions.map(position => position.lng));
  return {
    lat: lat.center,
    lng: lng.center,
    latDelta: lat.delta,
    lngDelta: lng.delta,
  };
}

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns the degrees that one point spans when a map of `size` fits `region`. */
export function getDegreesPerPoint(region: Region, size: MapSize): Position {
  const lngScale = getLngScale(region.lat);
  const lat = Math.max(
    region.latDelta / size.height,
    (region.lngDelta * lngScale) / size.width,
  );
  return {lat, lng: lat / lngScale};
}
