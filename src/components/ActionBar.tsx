import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {useBottomInset} from './useBottomInset';

interface ActionBarProps {
  /** Stacked at full width. For a row, pass one view with `flexDirection: 'row'`. */
  children: ReactNode;
}

/** The fixed bar that holds a screen's main action, above the home bar. */
export function ActionBar({children}: ActionBarProps) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[styles.bar, {paddingBottom: Math.max(bottomInset, spacing.md)}]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
