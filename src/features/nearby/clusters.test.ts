import type {Pin} from '../../api/nearby';
import {getDistanceMeters} from '../../utils/distance';
import {
  buildPinIndex,
  type Cluster,
  getClusterPins,
  getExpansionRegion,
  getRadiusRegion,
  getVisibleGroups,
} from './clusters';

const CENTER = {lat: 39.7767, lng: 30.5206};
const MAP_WIDTH = 390;

function buildPin(index, latOffset, lngOffset): Pin {
  return {
    id: `pin${index}`,
    name: `Venue ${index}`,
    category: 'cafe',
    lat: CENTER.lat + latOffset,
    lng: CENTER.lng + lngOffset,
  };
}

/** 40 columns and 50 rows, about 100 m apart. */
const gridIndex = buildPinIndex(
  Array.from({length: 2000}, (_, index) =>
    buildPin(
      index,
      (Math.floor(index / 40) - 25) * 0.0009,
      ((index % 40) - 20) * 0.0012,
    ),
  ),
);

function getGroups(index, radiusKm) {
  return getVisibleGroups(index, getRadiusRegion(CENTER, radiusKm), MAP_WIDTH);
}

test.each([0.2, 0.5, 1, 3, 10, 100])(
  '2,000 pins need at most 60 markers at %d km',
  radiusKm => {
    const groupCount = getGroups(gridIndex, radiusKm).length;

    expect(groupCount).toBeGreaterThan(0);
    expect(groupCount).toBeLessThanOrEqual(60);
  },
);

test('clusters account for every pin in view', () => {
  const pinCount = getGroups(gridIndex, 10).reduce(
    (sum, group) => sum + ('pinCount' in group ? group.pinCount : 1),
    0,
  );

  expect(pinCount).toBe(2000);
});

test('a cluster splits in its expansion region', () => {
  const index = buildPinIndex([buildPin(0, 0, 0), buildPin(1, 0.001, 0)]);
  const [cluster] = getGroups(index, 3);

  const region = getExpansionRegion(index, cluster as Cluster, MAP_WIDTH)!;

  expect(getVisibleGroups(index, region, MAP_WIDTH)).toHaveLength(2);
});

test('pins at one address are listed instead of expanded', () => {
  const pins = [buildPin(0, 0, 0), buildPin(1, 0, 0)];
  const index = buildPinIndex(pins);
  const cluster = getGroups(index, 0.01)[0] as Cluster;

  expect(getExpansionRegion(index, cluster, MAP_WIDTH)).toBeNull();
  expect(getClusterPins(index, cluster)).toEqual(expect.arrayContaining(pins));
});

test('the radius region is slightly wider than its circle', () => {
  const {lngDelta} = getRadiusRegion(CENTER, 3);
  const edge = {lat: CENTER.lat, lng: CENTER.lng + lngDelta / 2};

  expect(getDistanceMeters(CENTER, edge)).toBeCloseTo(3180, -1);
});
