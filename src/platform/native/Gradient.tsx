import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '../types';

export function Gradient({colors, locations, ...props}: GradientProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      locations={locations && [...locations]}
      pointerEvents="none"
      {...props}
    />
  );
}
