import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the row, such as "3 of 10". */
  detail?: string;
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  detail,
  action,
  style,
}: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      )}
      {action && (
        <Pressable
          aria-label={`${action.label}: ${title}`}
          onPress={action.onPress}
          style={styles.action}>
          <Text variant="label" color="accent" maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  // The negative margin keeps the touch target from making the row taller.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '50%',
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
