import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, and pressed and disabled states. */
export function Pressable({
  style,
  disabled,
  ...pressableProps
}: PressableProps) {
  return (
    <NativePressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({pressed}) => [
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
