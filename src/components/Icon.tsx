import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {StyleProp, TextStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/ThemeProvider';
import type {IconName} from '../theme/visuals';

export type {IconName};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside an icon carries its label. */
export function Icon({name, size = 20, color = 'text', style}: IconProps) {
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
