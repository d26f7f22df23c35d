import {type RefObject, useRef} from 'react';
import {
  type GestureResponderEvent,
  type HostInstance,
  Platform,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

let lastPressedRef: RefObject<HostInstance | null> | undefined;

/** Returns the ref of the control that was pressed last, where a dialog returns the focus. */
export function getLastPressedRef(): typeof lastPressedRef {
  return lastPressedRef;
}

/** The base of every control: the button role, and pressed and disabled states. */
export function Pressable({
  style,
  disabled,
  role = 'button',
  onPress,
  ...pressableProps
}: PressableProps) {
  const ref = useRef<HostInstance>(null);

  function handlePress(event: GestureResponderEvent) {
    lastPressedRef = ref;
    onPress?.(event);
  }

  return (
    <NativePressable
      ref={ref}
      // iOS has no trait for `tab`, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      onPress={handlePress}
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
