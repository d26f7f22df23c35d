import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  setReplyWrite,
  useBusinessReviews,
  useBusinessReviewSummary,
} from '../../api/businessReviews';
import {Banner} from '../../components/Banner';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {FilterChips} from '../../components/FilterChips';
import {useFormWrite} from '../../components/form/useFormWrite';
import {RatingBreakdown} from '../../components/reviews/RatingBreakdown';
import {Screen} from '../../components/Screen';
import {createStyles} from '../../theme/createStyles';
import {BusinessReviewCard} from './components/BusinessReviewCard';
import {ReplySheet} from './components/ReplySheet';

export function BusinessReviewsScreen({
  navigation,
  route,
}: ScreenProps<'BusinessReviews'>) {
  const {businessId} = route.params;
  const {t} = useTranslation(['businessReviews', 'reviews']);
  const styles = useStyles();
  const [filter, setFilter] = useState<'unanswered'>();
  const {failedInput} = useFormWrite(setReplyWrite);
  const [reviewToAnswer, setReviewToAnswer] = useState(failedInput?.review);
  const {data: summary, refetch} = useBusinessReviewSummary(businessId);
  const query = useBusinessReviews(businessId, filter === 'unanswered');
  const hasReviews = summary?.star_counts.some(count => count > 0);
  const unansweredLabel = summary?.unanswered_count
    ? t('unansweredWithCount', {count: summary.unanswered_count})
    : t('unanswered');

  function closeReplySheet() {
    setReviewToAnswer(undefined);
    if (failedInput) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('reviews:title')}
      subtitle={summary?.venue_name}
      isScrollable={false}
      toolbar={
        hasReviews && (
          <FilterChips
            options={[{value: 'unanswered', label: unansweredLabel}]}
            value={filter}
            onChange={setFilter}
          />
        )
      }>
      <CursorList
        key={filter}
        query={query}
        items={query.data}
        getKey={review => review.id}
        renderItem={review => (
          <BusinessReviewCard
            key={review.id}
            businessId={businessId}
            review={review}
            onReply={() => setReviewToAnswer(review)}
          />
        )}
        onRefresh={refetch}
        header={
          summary &&
          hasReviews &&
          !filter && (
            <View style={styles.header}>
              <RatingBreakdown starCounts={summary.star_counts} />
              {summary.hidden_count > 0 && (
                <Banner
                  icon="eye-off-outline"
                  message={t('hidden', {count: summary.hidden_count})}
                />
              )}
            </View>
          )
        }
        emptyState={
          filter ? (
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('empty.answeredTitle')}
              message={t('empty.answeredMessage')}
            />
          ) : (
            <EmptyState
              icon="comment-text-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
      />
      {reviewToAnswer && (
        <ReplySheet
          businessId={businessId}
          review={reviewToAnswer}
          onClose={closeReplySheet}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
}));
