import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../api/account';
import {
  type Review,
  type ReviewOverview,
  type ReviewTarget,
  useOwnReviewWriteStatus,
} from '../../api/reviews';
import {useIsOnline} from '../../services/connectivity';
import {createStyles} from '../../theme/createStyles';
import {Badge} from '../Badge';
import {Banner} from '../Banner';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {RatingInput} from '../RatingStars';
import {Text} from '../Text';
import {ReviewCard} from './ReviewCard';
import {useOpenReviewComposer} from './useOpenReviewComposer';

interface OwnReviewProps {
  target: ReviewTarget;
  overview: ReviewOverview;
}

/** The viewer's review with its state, or an invitation to write one. */
export function OwnReview({target, overview}: OwnReviewProps) {
  const {t} = useTranslation('reviews');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {data: account} = useAccount();
  const openComposer = useOpenReviewComposer(target);
  const writeStatus = useOwnReviewWriteStatus(target);
  const review = overview.own_review;

  if (writeStatus === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t('own.failedTitle')}
        message={t('own.failedMessage')}
        action={{
          label: t('own.failedAction'),
          onPress: () => navigation.navigate('PendingWrites'),
        }}
      />
    );
  }
  if (review) {
    const name = account?.display_name ?? review.author.name;
    return (
      <ReviewCard
        review={{...review, author: {...review.author, name}}}
        title={t('own.title')}
        isHighlighted
        action={
          <IconButton
            icon="pencil-outline"
            label={t('own.edit')}
            onPress={() => openComposer()}
          />
        }>
        {writeStatus === 'pending' && (
          <Badge
            icon="cloud-upload-outline"
            label={t(isOnline ? 'own.sending' : 'own.waiting')}
            style={styles.badge}
          />
        )}
        <ModerationNotice status={review.status} />
      </ReviewCard>
    );
  }
  if (!overview.can_review) {
    return null;
  }
  const isFirst = overview.star_counts.every(count => count === 0);
  return (
    <Card style={styles.invitation}>
      <Text variant="cardTitle" align="center">
        {t(isFirst ? 'invitation.firstTitle' : 'invitation.title')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('invitation.message')}
      </Text>
      <RatingInput label={t('own.rating')} value={0} onChange={openComposer} />
    </Card>
  );
}

/** Tells an author why their review is not public. Renders nothing if it is. */
export function ModerationNotice({status}: Pick<Review, 'status'>) {
  const {t} = useTranslation('reviews');
  if (status === 'removed') {
    return (
      <Banner
        tone="warning"
        icon="eye-off-outline"
        message={t('own.removed')}
      />
    );
  }
  if (status === 'hidden' || status === 'resubmitted') {
    return <Banner icon="clock-outline" message={t('own.inModeration')} />;
  }
  return null;
}

const useStyles = createStyles(({spacing}) => ({
  badge: {alignSelf: 'flex-start'},
  invitation: {alignItems: 'center', gap: 2, paddingBottom: spacing.sm},
}));
