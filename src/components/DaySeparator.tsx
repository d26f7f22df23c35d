import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Divider} from './Divider';
import {Text} from './Text';

export function DaySeparator({label}: {label: string}) {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <Divider style={styles.line} />
      <Text
        role="heading"
        variant="overline"
        align="center"
        style={styles.label}>
        {label}
      </Text>
      <Divider style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  line: {flex: 1},
  label: {flexShrink: 1},
}));
