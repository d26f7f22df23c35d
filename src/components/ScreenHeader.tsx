import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {useIsLayoutCompact} from '../theme/useIsLayoutCompact';
import {BackButton} from './BackButton';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** `large` heads a tab and has no back button. */
  variant?: 'compact' | 'large';
  /** Below a compact title; above a large one, as an overline. */
  subtitle?: string;
  actions?: ReactNode;
  /** Default: goes back in the navigation stack. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  variant = 'compact',
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps) {
  const styles = useStyles();
  // A smaller title keeps the actions beside it.
  const largeTitleVariant = useIsLayoutCompact()
    ? 'detailTitle'
    : 'screenTitle';
  const actionRow = actions ? (
    <View style={styles.actions}>{actions}</View>
  ) : null;

  if (variant === 'large') {
    return (
      <View style={styles.header}>
        {Boolean(subtitle) && (
          <Text
            variant="overline"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
        <View style={styles.largeRow}>
          <Text
            role="heading"
            variant={largeTitleVariant}
            style={styles.largeTitle}>
            {title}
          </Text>
          {actionRow}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.header, styles.compactRow]}>
      <BackButton onPress={onBack} />
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {actionRow}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  compactRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // Wide actions move below the title instead of breaking it in mid-word.
  largeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titles: {flex: 1},
  largeTitle: {flexGrow: 1, flexShrink: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
}));
