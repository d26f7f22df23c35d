import {View} from 'react-native';
import {MapPin} from '../../../components/MapPin';
import {createStyles} from '../../../theme/createStyles';
import {categoryVisuals, placeKindVisuals} from '../../../theme/visuals';

const CIRCLE_SIZES = [208, 136, 64];
const PINS = [
  {visual: categoryVisuals.cafe, x: 52, y: -46, size: 48},
  {visual: categoryVisuals.restaurant, x: -66, y: -24, size: 40},
  {visual: placeKindVisuals.park, x: 92, y: 46, size: 36},
  {visual: placeKindVisuals.museum, x: -72, y: 72, size: 36},
  {visual: categoryVisuals.bakery, x: -34, y: -92, size: 30},
];

/** Decorative pins around a position dot. */
export function NearbyIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {CIRCLE_SIZES.map(size => (
        <View key={size} style={[styles.circle, {width: size, height: size}]} />
      ))}
      <View style={styles.dot} />
      {PINS.map(({visual, x, y, size}) => (
        <View
          key={visual.icon}
          style={[styles.pin, {transform: [{translateX: x}, {translateY: y}]}]}>
          <MapPin visual={visual} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, tones}) => ({
  frame: {height: 224, alignItems: 'center', justifyContent: 'center'},
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tones.accent.border,
    backgroundColor: tones.accent.background,
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.accentFill,
  },
  pin: {position: 'absolute'},
}));
