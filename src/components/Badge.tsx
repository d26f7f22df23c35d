import {type StyleProp, View, type ViewStyle} from 'react-native';
import {type Tone, toneColorNames} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {InlineIcon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  /** `image` is for use over a photo. */
  tone?: Tone | 'image';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({label, tone = 'neutral', icon, style}: BadgeProps) {
  const styles = useStyles();
  const {tones} = useTheme();
  const color = tone === 'image' ? 'onImage' : toneColorNames[tone];
  const toneStyle =
    tone === 'image'
      ? styles.image
      : {
          backgroundColor: tones[tone].background,
          borderColor: tones[tone].border,
        };

  // The outer row keeps the badge from stretching in a column and lets a row centre it.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, toneStyle]}>
        {icon && <InlineIcon name={icon} size={13} color={color} />}
        <Text variant="badge" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-start'},
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
  image: {backgroundColor: colors.imageScrim, borderColor: 'transparent'},
  label: {flexShrink: 1},
}));
