import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getAuthorName} from '../../api/reportsAndBlocks';
import type {Review} from '../../api/reviews';
import {useTimeZone} from '../../api/useCityClock';
import {formatTimeAgo} from '../../i18n/relativeDates';
import {getServerNow} from '../../services/serverClock';
import {createStyles} from '../../theme/createStyles';
import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {RatingStars} from '../RatingStars';
import {Text} from '../Text';
import {ReviewPhotos} from './ReviewPhotos';

interface ReviewCardProps {
  review: Review;
  /** Default: the author's name. */
  title?: string;
  isHighlighted?: boolean;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** Below the review and its reply. */
  children?: ReactNode;
}

export function ReviewCard({
  review,
  title,
  isHighlighted = false,
  action,
  children,
}: ReviewCardProps) {
  const {t} = useTranslation('reviews');
  const styles = useStyles();
  const timeZone = useTimeZone();
  const authorName = getAuthorName(review.author);
  const age = formatTimeAgo(review.created_at, {now: getServerNow(), timeZone});

  return (
    <Card
      testID="review"
      variant={isHighlighted ? 'highlighted' : 'default'}
      style={styles.card}>
      <View style={styles.header}>
        <Avatar name={authorName} />
        <View style={styles.titles}>
          <Text variant="cardTitle">{title ?? authorName}</Text>
          <View style={styles.facts}>
            <RatingStars rating={review.stars} size={15} />
            <Text variant="caption" color="textSecondary">
              {review.is_edited ? t('editedAge', {age}) : age}
            </Text>
          </View>
        </View>
        {action}
      </View>
      {Boolean(review.text) && <Text selectable>{review.text}</Text>}
      {review.photos.length > 0 && (
        <ReviewPhotos title={authorName} photos={review.photos} />
      )}
      {review.reply && (
        <View style={styles.reply}>
          <View style={styles.replyHeader}>
            <Icon name="storefront-outline" size={16} color="accent" />
            <Text variant="label" style={styles.titles}>
              {t('replyTitle')}
            </Text>
          </View>
          <Text selectable color="textSecondary">
            {review.reply.text}
          </Text>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  reply: {
    gap: 2,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
  replyHeader: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));
