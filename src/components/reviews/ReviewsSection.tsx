import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type ReviewTarget, useReviewOverview} from '../../api/reviews';
import {createStyles} from '../../theme/createStyles';
import {QueryBoundary} from '../QueryBoundary';
import {SectionHeader} from '../SectionHeader';
import {SkeletonList} from '../Skeleton';
import {Text} from '../Text';
import {OwnReview} from './OwnReview';
import {PublicReviewCard} from './PublicReviewCard';
import {RatingBreakdown} from './RatingBreakdown';

/** The rating, the viewer's review and the latest reviews on a venue or place page. */
export function ReviewsSection(target: ReviewTarget) {
  const {t} = useTranslation(['reviews', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useReviewOverview(target);
  const hasReviews = query.data?.star_counts.some(count => count > 0);
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Reviews', target),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('title')}
        action={hasReviews ? seeAllAction : undefined}
      />
      <QueryBoundary query={query} skeleton={<SkeletonList rowCount={2} />}>
        {overview => (
          <>
            <RatingBreakdown starCounts={overview.star_counts} />
            <OwnReview target={target} overview={overview} />
            {!hasReviews && !overview.can_review && (
              <Text color="textSecondary">{t('empty.title')}</Text>
            )}
            {overview.latest_reviews.map(review => (
              <PublicReviewCard key={review.id} review={review} />
            ))}
          </>
        )}
      </QueryBoundary>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.md},
}));
