import {useId} from 'react';
import {StyleSheet, View} from 'react-native';

import type {GradientProps} from '../../src/platform/types';

export function Gradient({
  colors,
  locations,
  start = {x: 0.5, y: 0},
  end = {x: 0.5, y: 1},
  style,
}: GradientProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[style, styles.container]}>
      <svg className="fill" width="100%" height="100%">
        <linearGradient
          id={gradientId}
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}>
          {colors.map((color, index) => (
            <stop
              key={index}
              offset={locations?.[index] ?? index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </linearGradient>
        <rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden', pointerEvents: 'none'},
});
