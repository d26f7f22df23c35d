import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import NativeMap, {
  Circle,
  type LatLng,
  Marker,
  type Region,
} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import type {Coordinates, MapMarker, MapRegion, MapViewProps} from '../types';

const REGION_ANIMATION_MS = 350;
/** Android redraws a tracked marker on every frame, so tracking stops once it has drawn. */
const MARKER_TRACKING_MS = 500;
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

function toLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

function toCoordinates({latitude, longitude}: LatLng): Coordinates {
  return {lat: latitude, lng: longitude};
}

function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function NativeMarker({marker}: {marker: MapMarker}) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      draggable={marker.onDragEnd !== undefined}
      stopPropagation
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
      onDragEnd={({nativeEvent}) =>
        marker.onDragEnd?.(toCoordinates(nativeEvent.coordinate))
      }>
      {marker.content}
    </Marker>
  );
}

export function MapView({
  ref,
  initialRegion,
  colorScheme,
  accessibilityLabel,
  markers = [],
  circle,
  showsUserLocation,
  isInteractive = true,
  onPress,
  onRegionChangeComplete,
  style,
}: MapViewProps) {
  const mapRef = useRef<NativeMap>(null);
  const isMotionReduced = useReducedMotion();
  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      mapRef.current?.animateToRegion(
        toNativeRegion(region),
        isMotionReduced ? 0 : REGION_ANIMATION_MS,
      ),
  }));

  return (
    <NativeMap
      // Android reads the colour scheme only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      initialRegion={toNativeRegion(initialRegion)}
      userInterfaceStyle={colorScheme}
      accessibilityLabel={accessibilityLabel}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={({nativeEvent}) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toCoordinates(nativeEvent.coordinate));
        }
      }}
      onRegionChangeComplete={region =>
        onRegionChangeComplete?.({
          ...toCoordinates(region),
          latDelta: region.latitudeDelta,
          lngDelta: region.longitudeDelta,
        })
      }
      style={style}>
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMeters}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor}
        />
      )}
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </NativeMap>
  );
}
