import {StyleSheet, View} from 'react-native';
import {type Tone, toneColorNames} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {Icon, type IconName} from './Icon';

interface IconFanProps {
  icon: IconName;
  tone: Tone;
}

/** An illustration: a stamped card in front of two blank ones. */
export function IconFan({icon, tone}: IconFanProps) {
  const styles = useStyles();
  const {background, border, foreground} = useTheme().tones[tone];
  const tint = {backgroundColor: background};
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.card, styles.left]} />
      <View style={[styles.card, styles.right]} />
      <View style={[styles.card, {borderColor: border}]}>
        <View style={[StyleSheet.absoluteFill, tint]} />
        <View style={[styles.ring, {borderColor: foreground}]}>
          <Icon name={icon} size={32} color={toneColorNames[tone]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  fan: {
    width: 190,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    position: 'absolute',
    width: 84,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  left: {
    transform: [
      {translateX: -48},
      {translateY: 6},
      {rotate: '-14deg'},
      {scale: 0.8},
    ],
  },
  right: {
    transform: [
      {translateX: 48},
      {translateY: 6},
      {rotate: '14deg'},
      {scale: 0.8},
    ],
  },
  ring: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
}));
