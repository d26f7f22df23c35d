import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {InlineIcon, type IconName} from './Icon';
import {Text} from './Text';

/** Secondary text after an icon: one line, or two at a large font scale. */
export function IconLabel({icon, label}: {icon: IconName; label: string}) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      <InlineIcon name={icon} size={14} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={isTextLarge ? 2 : 1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  label: {flexShrink: 1},
}));
