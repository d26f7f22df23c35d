import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {Tone} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useIsLayoutCompact} from '../theme/useIsLayoutCompact';
import {useIsTextLarge} from '../theme/useIsTextLarge';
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
  /** Omits the illustration, to keep the action in view below tall controls. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
  isDense = false,
  style,
}: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useIsLayoutCompact();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      style={[
        styles.container,
        (isDense || isCompact) && styles.denseContainer,
        style,
      ]}>
      {!isDense && <IconFan icon={icon} tone={tone} />}
      <Text
        role="heading"
        variant="section"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          color="textSecondary"
          align="center"
          style={!isTextLarge && styles.message}>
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
  denseContainer: {paddingVertical: spacing.lg},
  title: {marginTop: spacing.md},
  message: {maxWidth: 320},
  action: {minWidth: 180, maxWidth: '100%', marginTop: spacing.md},
}));
