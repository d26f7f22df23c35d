import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** Up to four `ActionTile`s: one row, or two columns at a large font scale. */
export function ActionTileRow({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTile({icon, label, onPress}: ActionTileProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      padding="none"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isTextLarge && styles.wideTile]}>
      <Icon name={icon} size={22} color="accent" />
      <Text variant="badge" align="center">
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  wideTile: {flexBasis: '40%', paddingHorizontal: spacing.sm},
}));
