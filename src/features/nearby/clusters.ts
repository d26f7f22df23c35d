import Supercluster from 'supercluster';

import type {Pin} from '../../api/nearby';
import type {Coordinates, MapRegion} from '../../platform/types';
import {getLngScale} from '../../utils/mapRegion';

const MAX_GROUP_COUNT = 60;
/** A marker's width times √2, because rounding the zoom shrinks the radius by up to that factor. */
const CLUSTER_RADIUS_POINTS = 52;
/** The width of the world at zoom 0. */
const TILE_SIZE_POINTS = 256;
/** Pins that still overlap at this zoom share an address, and zooming cannot separate them. */
const MAX_ZOOM = 18;
const METERS_PER_LAT_DEGREE = 111_195;
const RADIUS_PADDING_FACTOR = 1.06;

export type PinIndex = Supercluster<Pin>;

export interface Cluster extends Coordinates {
  clusterId: number;
  pinCount: number;
}

export function buildPinIndex(pins: readonly Pin[]): PinIndex {
  return new Supercluster<Pin>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
      properties: pin,
    })),
  );
}

/** Returns the pins and clusters in `region`, merging further until the map can draw them all. */
export function getVisibleGroups(
  index: PinIndex,
  {lat, lng, latDelta, lngDelta}: MapRegion,
  mapWidth: number,
): (Pin | Cluster)[] {
  const bounds: [number, number, number, number] = [
    lng - lngDelta / 2,
    lat - latDelta / 2,
    lng + lngDelta / 2,
    lat + latDelta / 2,
  ];
  const exactZoom = Math.log2((360 * mapWidth) / (TILE_SIZE_POINTS * lngDelta));
  let zoom = Math.min(Math.round(exactZoom), MAX_ZOOM);
  let features = index.getClusters(bounds, zoom);
  while (features.length > MAX_GROUP_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }
  return features.map(({properties, geometry}) => {
    if (!('cluster' in properties)) {
      return properties;
    }
    const [clusterLng, clusterLat] = geometry.coordinates as [number, number];
    return {
      clusterId: properties.cluster_id,
      pinCount: properties.point_count,
      lat: clusterLat,
      lng: clusterLng,
    };
  });
}

/** Returns the region in which `cluster` splits, or `null` if its pins share an address. */
export function getExpansionRegion(
  index: PinIndex,
  {clusterId, lat, lng}: Cluster,
  mapWidth: number,
): MapRegion | null {
  const zoom = index.getClusterExpansionZoom(clusterId);
  if (zoom > MAX_ZOOM) {
    return null;
  }
  // One level more than needed separates most of a cluster in one press.
  const lngDelta = (360 * mapWidth) / (TILE_SIZE_POINTS * 2 ** (zoom + 1));
  return {lat, lng, latDelta: lngDelta * getLngScale(lat), lngDelta};
}

export function getClusterPins(index: PinIndex, {clusterId}: Cluster): Pin[] {
  return index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties);
}

/** Returns the region that contains the circle of `radiusKm` around `center`. */
export function getRadiusRegion(
  {lat, lng}: Coordinates,
  radiusKm: number,
): MapRegion {
  const latDelta =
    (2000 * radiusKm * RADIUS_PADDING_FACTOR) / METERS_PER_LAT_DEGREE;
  return {lat, lng, latDelta, lngDelta: latDelta / getLngScale(lat)};
}
