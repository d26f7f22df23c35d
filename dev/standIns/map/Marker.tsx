import type {MapMarker} from '../../../src/platform/types';
import {moveCoordinates, projectCoordinates, type Viewport} from './projection';
import {useDrag} from './useDrag';

interface MarkerProps {
  marker: MapMarker;
  viewport: Viewport;
}

export function Marker({marker, viewport}: MarkerProps) {
  const {coordinates, onPress, onDragEnd} = marker;
  const {offset, handlers} = useDrag({
    onPress: () => onPress?.(),
    onDragEnd:
      onDragEnd &&
      (distance => onDragEnd(moveCoordinates(viewport, coordinates, distance))),
  });
  const {x, y} = projectCoordinates(viewport, coordinates);

  if (x < 0 || y < 0 || x > viewport.width || y > viewport.height) {
    return null;
  }
  return (
    <div
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{left: x + offset.x, top: y + offset.y, zIndex: marker.zIndex}}
      {...handlers}>
      {marker.content}
    </div>
  );
}
