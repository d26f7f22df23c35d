import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';

/** Pads a map marker to the minimum touch target. Markers have no `hitSlop`. */
export function MarkerHitArea({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    // The map measures the marker's native child, which flattening would remove.
    <View collapsable={false} style={styles.hitArea}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({sizes}) => ({
  hitArea: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
