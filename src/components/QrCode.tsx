import {View} from 'react-native';
// Pinned to 6.3.1: later releases bundle a CSS parser or a TextEncoder polyfill.
import QRCodeSvg from 'react-native-qrcode-svg';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';

const MARGIN_MODULE_COUNT = 4;
/** The smallest symbol has the largest modules, so its margin suffices for every `value`. */
const SMALLEST_SYMBOL_MODULE_COUNT = 21;

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
  /** The side of the white square, margin included. */
  size?: number;
}

/** Black on white in both themes, with a margin of at least four modules. */
export function QrCode({value, label, size = 208}: QrCodeProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const moduleSize =
    size / (SMALLEST_SYMBOL_MODULE_COUNT + 2 * MARGIN_MODULE_COUNT);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, {width: size, height: size}]}>
      <QRCodeSvg
        value={value}
        size={Math.floor(moduleSize * SMALLEST_SYMBOL_MODULE_COUNT)}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.qrBackground,
  },
}));
