import {useImperativeHandle, useState, type MouseEvent} from 'react';
import {View} from 'react-native';

import type {
  MapCircle,
  MapRegion,
  MapViewProps,
} from '../../../src/platform/types';
import {getSettings} from '../../device/settings';
import {Marker} from './Marker';
import {
  fitRegion,
  getRegion,
  moveCoordinates,
  projectCoordinates,
  type Point,
  type Size,
  type Viewport,
} from './projection';
import {StreetMap} from './StreetMap';
import {useDrag} from './useDrag';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const MIN_METERS_PER_PIXEL = 0.3;
const MAX_METERS_PER_PIXEL = 2000;

function panViewport(viewport: Viewport, {x, y}: Point): Viewport {
  const center = moveCoordinates(viewport, viewport.center, {x: -x, y: -y});
  return {...viewport, center};
}

function zoomViewport(viewport: Viewport, levelCount: number): Viewport {
  const metersPerPixel = Math.min(
    Math.max(viewport.metersPerPixel / 2 ** levelCount, MIN_METERS_PER_PIXEL),
    MAX_METERS_PER_PIXEL,
  );
  return {...viewport, metersPerPixel};
}

function RadiusCircle(props: {circle: MapCircle; viewport: Viewport}) {
  const {circle, viewport} = props;
  const {x, y} = projectCoordinates(viewport, circle.center);
  return (
    <circle
      cx={x}
      cy={y}
      r={circle.radiusMeters / viewport.metersPerPixel}
      fill={circle.fillColor}
      stroke={circle.strokeColor}
      strokeDasharray="5 5"
    />
  );
}

function UserLocation({viewport}: {viewport: Viewport}) {
  const {position} = getSettings();
  if (!position) {
    return null;
  }
  const {x, y} = projectCoordinates(viewport, position);
  return (
    <g data-testid="user-location" fill="#4C82F7">
      <circle cx={x} cy={y} r={18} opacity={0.22} />
      <circle cx={x} cy={y} r={7.5} stroke="#FFFFFF" strokeWidth={3} />
    </g>
  );
}

/** Pans by dragging and zooms with the wheel or a double click. */
export function MapView({ref, isInteractive = true, ...props}: MapViewProps) {
  const [region, setRegion] = useState(props.initialRegion);
  const [size, setSize] = useState<Size | null>(null);
  const restingViewport = fitRegion(region, size ?? {width: 1, height: 1});

  function showRegion(nextRegion: MapRegion) {
    setRegion(nextRegion);
    props.onRegionChangeComplete?.(
      size ? getRegion(fitRegion(nextRegion, size)) : nextRegion,
    );
  }

  function zoomMap(levelCount: number) {
    if (isInteractive) {
      showRegion(getRegion(zoomViewport(restingViewport, levelCount)));
    }
  }

  function reportPress(event: MouseEvent) {
    const bounds = event.currentTarget.getBoundingClientRect();
    props.onPress?.(
      moveCoordinates(restingViewport, restingViewport.center, {
        x: event.clientX - bounds.left - bounds.width / 2,
        y: event.clientY - bounds.top - bounds.height / 2,
      }),
    );
  }

  useImperativeHandle(ref, () => ({animateToRegion: showRegion}));
  const {offset, handlers} = useDrag({
    onPress: reportPress,
    onDragEnd: isInteractive
      ? distance =>
          showRegion(getRegion(panViewport(restingViewport, distance)))
      : undefined,
  });
  const viewport = panViewport(restingViewport, offset);

  return (
    <View
      style={props.style}
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden screen reports an empty layout.
        if (layout.width > 0 && layout.height > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}>
      {size && (
        <div
          className="fill map"
          role="group"
          aria-label={props.accessibilityLabel}
          data-testid="map"
          onWheel={event =>
            zoomMap(-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)
          }
          onDoubleClick={() => zoomMap(1)}
          {...(isInteractive || props.onPress ? handlers : {})}>
          <svg aria-hidden width="100%" height="100%">
            <StreetMap viewport={viewport} colorScheme={props.colorScheme} />
            {props.circle && (
              <RadiusCircle circle={props.circle} viewport={viewport} />
            )}
            {props.showsUserLocation && <UserLocation viewport={viewport} />}
          </svg>
          {props.markers?.map(marker => (
            <Marker key={marker.id} marker={marker} viewport={viewport} />
          ))}
        </div>
      )}
    </View>
  );
}
