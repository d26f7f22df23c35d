import type {Coordinates, MapRegion} from '../../../src/platform/types';
import {CITY_CENTER} from '../../device/defaults';

const METERS_PER_LAT_DEGREE = 111_320;
const METERS_PER_LNG_DEGREE =
  METERS_PER_LAT_DEGREE * Math.cos((CITY_CENTER.lat * Math.PI) / 180);

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular view, accurate enough at the scale of one city. */
export interface Viewport extends Size {
  center: Coordinates;
  metersPerPixel: number;
}

export function fitRegion(region: MapRegion, size: Size): Viewport {
  return {
    ...size,
    center: {lat: region.lat, lng: region.lng},
    metersPerPixel: Math.max(
      (region.latDelta * METERS_PER_LAT_DEGREE) / size.height,
      (region.lngDelta * METERS_PER_LNG_DEGREE) / size.width,
    ),
  };
}

export function getRegion(viewport: Viewport): MapRegion {
  const {center, metersPerPixel, width, height} = viewport;
  return {
    ...center,
    latDelta: (height * metersPerPixel) / METERS_PER_LAT_DEGREE,
    lngDelta: (width * metersPerPixel) / METERS_PER_LNG_DEGREE,
  };
}

export function projectCoordinates(
  viewport: Viewport,
  {lat, lng}: Coordinates,
): Point {
  const {center, metersPerPixel, width, height} = viewport;
  return {
    x:
      width / 2 + ((lng - center.lng) * METERS_PER_LNG_DEGREE) / metersPerPixel,
    y:
      height / 2 -
      ((lat - center.lat) * METERS_PER_LAT_DEGREE) / metersPerPixel,
  };
}

export function moveCoordinates(
  viewport: Viewport,
  {lat, lng}: Coordinates,
  offset: Point,
): Coordinates {
  return {
    lat: lat - (offset.y * viewport.metersPerPixel) / METERS_PER_LAT_DEGREE,
    lng: lng + (offset.x * viewport.metersPerPixel) / METERS_PER_LNG_DEGREE,
  };
}
