import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** One line of secondary text after an icon. */
export function IconLabel({icon, label}: {icon: IconName; label: string}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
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
