import {Pressable, StyleSheet} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';

/** Dims the screen behind a sheet or dialog. Screen readers use the dialog's own buttons. */
export function Backdrop({onPress}: {onPress: () => void}) {
  const {colors} = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
    />
  );
}
