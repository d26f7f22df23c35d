import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';

/** Buttons side by side, stacked when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
}));
