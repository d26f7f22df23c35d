import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {type Tone, toneColorNames} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {ThemeProvider, useTheme} from '../theme/ThemeProvider';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {SlideIn} from './SlideIn';
import {Text} from './Text';

/** Clears the tab bar or an action bar. */
const BOTTOM_OFFSET = 80;
/** With less room, at the default font scale, the action moves below the message. */
const MIN_MESSAGE_WIDTH = 110;

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information',
  accent: 'information',
  success: 'check-decagram',
  warning: 'alert-circle',
  reward: 'gift',
};

export interface ToastOptions {
  message: string;
  /** Default: `success`. Failures use `warning`. */
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

interface ToastViewProps extends ToastOptions {
  position: 'top' | 'bottom';
  onDismiss: () => void;
}

export function ToastView({
  message,
  tone = 'success',
  icon = defaultIcons[tone],
  action,
  position,
  onDismiss,
}: ToastViewProps) {
  const styles = useStyles();
  const {scheme, spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const offset =
    position === 'top'
      ? {top: insets.top + spacing.sm}
      : {bottom: insets.bottom + BOTTOM_OFFSET};

  return (
    <View
      role="status"
      style={[
        styles.container,
        offset,
        action ? styles.interactive : styles.inert,
      ]}>
      <SlideIn key={message} distance={spacing.lg} style={styles.toast}>
        <ThemeProvider scheme={scheme === 'dark' ? 'light' : 'dark'}>
          <Icon name={icon} size={24} color={toneColorNames[tone]} />
          <Text
            variant="label"
            weight="bold"
            style={[styles.message, {minWidth: MIN_MESSAGE_WIDTH * fontScale}]}>
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="plain"
              size="small"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </ThemeProvider>
      </SlideIn>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
  },
  interactive: {pointerEvents: 'auto'},
  inert: {pointerEvents: 'none'},
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
  },
  message: {flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs},
}));
