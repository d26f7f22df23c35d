import {clampZoom, fitPhoto, MAX_SCALE, NO_ZOOM, scaleZoom} from './photoZoom';

const frame = {width: 400, height: 800};
const photo = fitPhoto({width: 1600, height: 1200}, frame);

test('the point under the fingers stays in position', () => {
  const zoom = scaleZoom(NO_ZOOM, 2, {x: 300, y: 400}, frame);

  expect(zoom).toEqual({scale: 2, x: -100, y: 0});
});

test.each([
  [0.5, 1],
  [100, MAX_SCALE],
])('a factor of %d gives a scale of %d', (factor, expectedScale) => {
  const {scale} = scaleZoom(NO_ZOOM, factor, {x: 0, y: 0}, frame);

  expect(scale).toBe(expectedScale);
});

test('a drag stops at the edge of the photo', () => {
  const {x} = clampZoom({scale: 2, x: 900, y: 0}, photo, frame);

  expect(x).toBe(200);
});

test('a photo stays centred on an axis where it fits', () => {
  const {y} = clampZoom({scale: 2, x: 0, y: 90}, photo, frame);

  expect(y).toBe(0);
});
