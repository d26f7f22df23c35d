import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Schemas} from '../api/client';
import {createStyles} from '../theme/createStyles';
import type {BusinessCategory} from '../theme/visuals';
import {Badge} from './Badge';
import {Card} from './Card';
import {Pressable} from './Pressable';
import {StampGrid} from './StampGrid';
import {Text} from './Text';

/** With less room than this, the row wraps. */
const MIN_TEXT_WIDTH = 90;

interface StampCardTileProps {
  title: string;
  /** A `PassportCard` or a `VenueStampOffer`. */
  card: Pick<
    Schemas['PassportCard'],
    'reward' | 'stamp_count' | 'stamps_needed'
  >;
  category: BusinessCategory;
  /** Animates the last stamp on mount. */
  isLastStampNew?: boolean;
  /** Before the title, such as the venue's photo. */
  leading?: ReactNode;
  variant?: 'default' | 'reward';
  onPress?: () => void;
  /** Below the stamps. */
  children?: ReactNode;
  /** A button below the pressable area. */
  action?: ReactNode;
}

export function StampCardTile({
  title,
  card,
  category,
  isLastStampNew,
  leading,
  variant,
  onPress,
  children,
  action,
}: StampCardTileProps) {
  const {t} = useTranslation('stamps');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {reward, stamp_count: stampCount, stamps_needed: stampsNeeded} = card;
  const count = stampsNeeded - stampCount;
  const progressKey = stampCount === 0 ? 'notStarted' : 'remaining';

  const content = (
    <>
      <View style={styles.header}>
        {leading}
        <View style={[styles.titles, {minWidth: MIN_TEXT_WIDTH * fontScale}]}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {count === 0
              ? t('ready', {reward})
              : t(progressKey, {count, reward})}
          </Text>
        </View>
        <Badge
          tone="reward"
          label={t('progress', {stampCount, stampsNeeded})}
          style={styles.badge}
        />
      </View>
      <StampGrid
        stampCount={stampCount}
        stampsNeeded={stampsNeeded}
        category={category}
        isLastStampNew={isLastStampNew}
      />
      {children}
    </>
  );

  return (
    <Card variant={variant} padding="none">
      {onPress ? (
        <Pressable onPress={onPress} style={styles.content}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {gap: spacing.md, padding: spacing.lg},
  action: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flex: 1},
  badge: {alignSelf: 'center'},
}));
