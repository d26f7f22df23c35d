import {panToUncover} from './pinVisibility';

/** One point spans 0.0001 degrees of latitude. */
const region = {lat: 39.7, lng: 30.5, latDelta: 0.08, lngDelta: 0.04};
const frame = {width: 400, height: 800, topInset: 150, bottomInset: 450};

function buildPosition(y: number) {
  return {lat: region.lat + (400 - y) * 0.0001, lng: region.lng};
}

test('an uncovered pin leaves the region unchanged', () => {
  expect(panToUncover(region, buildPosition(200), frame)).toBe(region);
});

test.each([
  ['the top overlay', 100],
  ['the bottom overlay', 600],
  ['the edge of the bottom overlay', 340],
])('a pin under %s moves midway between the overlays', (_, y) => {
  const position = buildPosition(y);

  const pannedRegion = panToUncover(region, position, frame);

  expect(400 - (position.lat - pannedRegion.lat) / 0.0001).toBeCloseTo(250);
});

test('a pan keeps the zoom and the longitude', () => {
  expect(panToUncover(region, buildPosition(600), frame)).toEqual({
    ...region,
    lat: expect.any(Number),
  });
});
