import {
  type StyleProp,
  View,
  type ViewStyle,
  useWindowDimensions,
} from 'react-native';
import type {Tone} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {Badge} from './Badge';
import {Card} from './Card';
import {InlineIcon, type IconName} from './Icon';
import {Text} from './Text';

const MIN_WIDTH = 128;

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconName;
  /** A change against the previous period, such as "+9%". */
  badge?: {label: string; tone: Tone};
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Two tiles share a line in a wrapping row; with large text each takes its own. */
export function StatTile({
  label,
  value,
  icon,
  badge,
  onPress,
  style,
}: StatTileProps) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, {flexBasis: MIN_WIDTH * fontScale}, style]}>
      <View style={styles.labelRow}>
        {icon && <InlineIcon name={icon} size={16} color="textSecondary" />}
        <Text
          variant="caption"
          weight="semibold"
          color="textSecondary"
          style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.valueRow}>
        <Text variant="figure">{value}</Text>
        {badge && <Badge {...badge} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flex: 1},
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
