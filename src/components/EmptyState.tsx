import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {Tone} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconFan} from './IconFan';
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
  return (
    <View style={[styles.container, style]}>
      <IconFan icon={icon} tone={tone} />
      <Text
        role="heading"
        variant="section"
        align="center"
        style={styles.title}>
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

const useStyles = createStyles(({spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  title: {marginTop: spacing.md},
  message: {maxWidth: 320},
  action: {minWidth: 180, maxWidth: '100%', marginTop: spacing.md},
}));
