import type {Language} from './language';
import {formatNumber} from './numbers';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Position {
  lat: number;
  lng: number;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** Formats `meters` as `650 m`, `1,2 km` or `14 km`. */
export function formatDistance(meters: number, language: Language): string {
  const roundedMeters = Math.max(Math.round(meters / 10) * 10, 10);
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  const kilometers = Math.round(meters / 100) / 10;
  const fractionDigits =
    kilometers < 10 && !Number.isInteger(kilometers) ? 1 : 0;
  return `${formatNumber(kilometers, language, fractionDigits)} km`;
}
