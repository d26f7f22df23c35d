export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A photo is scaled about the centre of its frame, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_SCALE = 4;

/** Returns the size of `photo` when it is drawn whole inside `frame`. */
export function fitPhoto(photo: Size, frame: Size): Size {
  const ratio = Math.min(
    frame.width / photo.width,
    frame.height / photo.height,
  );
  return {width: photo.width * ratio, height: photo.height * ratio};
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  const maxOffset = overflow / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Keeps the edges of the fitted `photo` outside `frame`, or centres it on an axis where it fits. */
export function clampZoom({scale, x, y}: Zoom, photo: Size, frame: Size): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x, photo.width * scale - frame.width),
    y: clampOffset(y, photo.height * scale - frame.height),
  };
}

/** Multiplies the scale by `factor`, without moving what is under the `focus` point of `frame`. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  frame: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  return {
    scale,
    x: zoom.x + (zoom.x - (focus.x - frame.width / 2)) * growth,
    y: zoom.y + (zoom.y - (focus.y - frame.height / 2)) * growth,
  };
}
