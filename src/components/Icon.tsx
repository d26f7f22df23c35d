import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {
  type StyleProp,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/ThemeProvider';
import type {IconName} from '../theme/visuals';

export type {IconName};

const DEFAULT_SIZE = 20;
const MAX_INLINE_SCALE = 1.6;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside an icon carries its label. */
export function Icon({
  name,
  size = DEFAULT_SIZE,
  color = 'text',
  style,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

/** An icon in a line of text. It grows with the font scale. */
export function InlineIcon({size = DEFAULT_SIZE, ...iconProps}: IconProps) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_INLINE_SCALE);
  return <Icon {...iconProps} size={Math.round(size * scale)} />;
}
