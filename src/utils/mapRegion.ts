interface Position {
  lat: number;
  lng: number;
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
export function getBoundingRegion(positions: readonly Position[]) {
  const lat = getSpan(positions.map(position => position.lat));
  const lng = getSpan(positions.map(position => position.lng));
  return {
    lat: lat.center,
    lng: lng.center,
    latDelta: lat.delta,
    lngDelta: lng.delta,
  };
}
