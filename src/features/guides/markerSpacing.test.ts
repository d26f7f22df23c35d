import {separateMarkers} from './markerSpacing';

const DEGREES_PER_POINT = {lat: 1, lng: 1};
const SPACING = 30;

function separatePositions(positions) {
  return separateMarkers(
    positions.map(coordinates => ({coordinates})),
    DEGREES_PER_POINT,
    SPACING,
  ).map(marker => marker.coordinates);
}

test('distant markers keep their positions', () => {
  const positions = [
    {lat: 0, lng: 0},
    {lat: 0, lng: 40},
  ];

  expect(separatePositions(positions)).toEqual(positions);
});

test('an overlapping marker moves away from the earlier one', () => {
  const positions = [
    {lat: 0, lng: 0},
    {lat: 0, lng: 10},
  ];

  expect(separatePositions(positions)).toEqual([
    {lat: 0, lng: 0},
    {lat: 0, lng: 30},
  ]);
});

test('markers at one address do not overlap', () => {
  const positions = separatePositions(Array(20).fill({lat: 0, lng: 0}));

  const distances = positions.flatMap((first, index) =>
    positions
      .slice(index + 1)
      .map(second =>
        Math.hypot(first.lat - second.lat, first.lng - second.lng),
      ),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(SPACING);
});

test('markers keep their positions while the map reports an empty region', () => {
  const markers = [{coordinates: {lat: 39.77, lng: 30.52}}];

  expect(separateMarkers(markers, {lat: 0, lng: 0}, SPACING)).toEqual(markers);
});
