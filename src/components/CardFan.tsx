import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import type {Visual} from '../theme/visuals';
import {Photo} from './Photo';

interface CardFanProps {
  left: Visual;
  center: Visual;
  right: Visual;
}

/** A decorative fan of three discovery cards. */
export function CardFan({left, center, right}: CardFanProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      <Photo visual={left} radius={22} style={[styles.card, styles.left]} />
      <Photo visual={right} radius={22} style={[styles.card, styles.right]} />
      <Photo visual={center} radius={22} style={styles.card} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  fan: {height: 168, alignItems: 'center', justifyContent: 'center'},
  card: {
    position: 'absolute',
    width: 112,
    height: 144,
    borderWidth: 3,
    borderColor: colors.background,
  },
  left: {
    transform: [
      {translateX: -84},
      {translateY: 8},
      {rotate: '-12deg'},
      {scale: 0.86},
    ],
  },
  right: {
    transform: [
      {translateX: 84},
      {translateY: 8},
      {rotate: '12deg'},
      {scale: 0.86},
    ],
  },
}));
