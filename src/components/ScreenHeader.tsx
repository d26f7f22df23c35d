import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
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
  const isLarge = variant === 'large';

  return (
    <View style={[styles.header, isLarge && styles.largeHeader]}>
      {!isLarge && <BackButton onPress={onBack} />}
      {isLarge ? (
        <View style={styles.largeTitles}>
          {Boolean(subtitle) && (
            <Text
              variant="overline"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        </View>
      ) : (
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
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
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // Wide actions move below the title instead of breaking it in mid-word.
  largeHeader: {
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  titles: {flex: 1},
  largeTitles: {flexGrow: 1, flexShrink: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
}));
