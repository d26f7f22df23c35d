import {StyleSheet, View} from 'react-native';
import {colorsByScheme} from '../theme/colors';

const CORNER_SIZE = 44;
const CORNER_RADIUS = 22;
const LINE_WIDTH = 4;

// The camera image is treated as a dark surface in both themes.
const toneColors = {
  neutral: colorsByScheme.dark.onImage,
  success: colorsByScheme.dark.success,
  warning: colorsByScheme.dark.warning,
};

interface ViewfinderProps {
  tone?: keyof typeof toneColors;
  size?: number;
}

/** The four corner marks that are drawn over a QR scanner. */
export function Viewfinder({tone = 'neutral', size = 220}: ViewfinderProps) {
  const color = {borderColor: toneColors[tone]};
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <View style={[styles.corner, styles.topLeft, color]} />
      <View style={[styles.corner, styles.topRight, color]} />
      <View style={[styles.corner, styles.bottomRight, color]} />
      <View style={[styles.corner, styles.bottomLeft, color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexShrink: 1, pointerEvents: 'none'},
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topLeft: {top: 0, left: 0},
  topRight: {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  bottomRight: {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  bottomLeft: {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
});
