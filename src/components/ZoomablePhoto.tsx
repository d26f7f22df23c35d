import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  clampZoom,
  fitPhoto,
  NO_ZOOM,
  scaleZoom,
  type Size,
  type Zoom,
} from './photoZoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** The size that the component fills. */
  frame: Size;
  /** While `true`, a drag moves the photo. Setting it to `false` resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Returns the pixel size of the image at `uri`, once it has loaded. */
function useImageSize(uri: string): Size | undefined {
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({width, height}),
      () => setSize(undefined),
    );
  }, [uri]);
  return size;
}

/** A whole photo that a pinch or a double tap enlarges, on the UI thread. */
export function ZoomablePhoto({
  uri,
  label,
  frame,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps) {
  const photo = fitPhoto(useImageSize(uri) ?? frame, frame);
  const scale = useSharedValue(NO_ZOOM.scale);
  const offsetX = useSharedValue(NO_ZOOM.x);
  const offsetY = useSharedValue(NO_ZOOM.y);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(NO_ZOOM.scale));
      offsetX.set(withTiming(NO_ZOOM.x));
      offsetY.set(withTiming(NO_ZOOM.y));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  function getZoom(): Zoom {
    'worklet';
    return {scale: scale.get(), x: offsetX.get(), y: offsetY.get()};
  }

  function setZoom(newZoom: Zoom, isAnimated: boolean) {
    'worklet';
    const zoom = clampZoom(newZoom, photo, frame);
    scale.set(isAnimated ? withTiming(zoom.scale) : zoom.scale);
    offsetX.set(isAnimated ? withTiming(zoom.x) : zoom.x);
    offsetY.set(isAnimated ? withTiming(zoom.y) : zoom.y);
  }

  const pinch = usePinchGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, true);
    },
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const focus = {x: focalX, y: focalY};
      setZoom(scaleZoom(getZoom(), scaleChange, focus, frame), false);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > NO_ZOOM.scale);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const zoom = getZoom();
      setZoom({...zoom, x: zoom.x + changeX, y: zoom.y + changeY}, false);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      if (!isZoomed) {
        setZoom(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, {x, y}, frame), true);
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={{uri}}
            resizeMode="contain"
            alt={label}
            accessibilityIgnoresInvertColors
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});
