import type {ReactNode} from 'react';
import {ScrollView, type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling sideways. */
  isWrapping?: boolean;
  /** Set inside content that has the gutter, so that the row scrolls to the screen's edges. */
  isFullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({
  children,
  isWrapping = false,
  isFullBleed = false,
  style,
}: ChipRowProps) {
  const styles = useStyles();
  if (isWrapping) {
    return <View style={[styles.wrapping, style]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isFullBleed && styles.fullBleed, style]}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({spacing}) => ({
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  scroller: {flexGrow: 0, flexShrink: 0},
  fullBleed: {marginHorizontal: -spacing.gutter},
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
}));
