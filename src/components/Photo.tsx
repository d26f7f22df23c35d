import type {ReactNode} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {useTheme} from '../theme/ThemeProvider';
import {contentVisuals, type Visual} from '../theme/visuals';
import {Icon} from './Icon';

export interface PhotoSource {
  small_url: string;
  medium_url: string;
  large_url: string;
}

interface PhotoProps {
  image?: PhotoSource | null;
  /** Drawn while `image` loads, and when it is missing or fails. */
  visual?: Visual;
  /** The side of a square thumbnail. Without it, `style` sets the dimensions. */
  size?: number;
  /** Default: `small` for a thumbnail, otherwise `medium`. */
  resolution?: 'small' | 'medium' | 'large';
  /** Default: the thumbnail radius for a thumbnail, otherwise 0. */
  radius?: number;
  /** The accessible description. Without it the photo is decorative. */
  label?: string;
  /** Drawn over the photo. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  image,
  visual = contentVisuals.image,
  size,
  resolution = size ? 'small' : 'medium',
  radius,
  label,
  children,
  style,
}: PhotoProps) {
  const {Gradient} = usePlatform();
  const {radii} = useTheme();
  const uri = image?.[`${resolution}_url`];
  const borderRadius = radius ?? (size ? radii.thumbnail : 0);

  return (
    <View
      style={[styles.frame, {width: size, height: size, borderRadius}, style]}>
      <View
        accessible={Boolean(label)}
        role={label ? 'img' : undefined}
        aria-label={label}
        aria-hidden={!label}
        style={[StyleSheet.absoluteFill, styles.layers]}>
        <Gradient
          colors={visual.gradient}
          start={{x: 0.2, y: 0}}
          end={{x: 0.8, y: 1}}
          style={StyleSheet.absoluteFill}
        />
        <Icon
          name={visual.icon}
          size={size ? Math.round(size * 0.46) : 64}
          color="onImage"
          style={styles.icon}
        />
        {uri ? (
          <Image
            key={uri}
            source={{uri}}
            resizeMode="cover"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  layers: {alignItems: 'center', justifyContent: 'center'},
  icon: {opacity: 0.85},
});
