import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {type Tone, toneColorNames} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Pressable} from './Pressable';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  reward: 'gift-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice. A `warning` is announced to screen readers. */
export function Banner({
  message,
  title,
  tone = 'accent',
  icon = defaultIcons[tone],
  action,
  onDismiss,
  style,
}: BannerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tones} = useTheme();
  const isTextLarge = useIsTextLarge();
  const color = toneColorNames[tone];
  const text = title ? `${title}. ${message}` : message;
  useAnnouncement(tone === 'warning' ? text : undefined);

  return (
    <View
      role={tone === 'warning' ? 'alert' : undefined}
      style={[styles.banner, {borderColor: tones[tone].border}, style]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: tones[tone].background},
        ]}
      />
      {!isTextLarge && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" weight="bold">
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular">
          {message}
        </Text>
        {action && (
          <Pressable
            onPress={action.onPress}
            style={[styles.action, !isTextLarge && styles.overlappingAction]}>
            <Text
              variant="label"
              weight="bold"
              color={tone === 'neutral' ? 'accent' : color}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('actions.close')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  texts: {flex: 1, gap: 2},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  // Keeps the touch target around a short label from making the banner taller.
  overlappingAction: {marginTop: -6, marginBottom: -spacing.md},
  dismissButton: {margin: -spacing.md, marginLeft: -spacing.sm},
}));
