import {type ReactNode, useEffect} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface SlideInProps {
  children: ReactNode;
  /** How far below its position the view starts, in points. */
  distance: number;
  style?: StyleProp<ViewStyle>;
}

/** Slides up when it mounts, unless the system asks for reduced motion. */
export function SlideIn({children, distance, style}: SlideInProps) {
  const offset = useSharedValue(distance);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => {
    offset.set(
      withTiming(0, {duration: 220, easing: Easing.out(Easing.cubic)}),
    );
  }, [offset]);

  return <Animated.View style={[style, slideStyle]}>{children}</Animated.View>;
}
