import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {Tone} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says why the screen is empty and what to do next. */
  message?: string;
  tone?: Tone;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
  style,
}: EmptyStateProps) {
  const styles = useStyles();
  const {tones} = useTheme();
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.ring, {borderColor: tones[tone].border}]}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
      </View>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </View>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  ring: {
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  message: {maxWidth: 320},
  action: {minWidth: 180, maxWidth: '100%', marginTop: spacing.md},
}));
