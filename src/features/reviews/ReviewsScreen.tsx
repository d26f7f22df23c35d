import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReviewOverview, useReviews} from '../../api/reviews';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {FilterChips} from '../../components/FilterChips';
import {QueryStateScreen} from '../../components/QueryStateScreen';
import {OwnReview} from '../../components/reviews/OwnReview';
import {PublicReviewCard} from '../../components/reviews/PublicReviewCard';
import {RatingBreakdown} from '../../components/reviews/RatingBreakdown';
import {Screen} from '../../components/Screen';
import {isUnavailableError} from '../../services/ApiError';
import {createStyles} from '../../theme/createStyles';

const STAR_FILTERS = ['5', '4', '3', '2', '1'];

export function ReviewsScreen({route}: ScreenProps<'Reviews'>) {
  const target = route.params;
  const {t} = useTranslation(['reviews', 'common', 'content']);
  const styles = useStyles();
  const [starFilter, setStarFilter] = useState<string>();
  const overviewQuery = useReviewOverview(target);
  const {data: overview, refetch} = overviewQuery;
  const stars = starFilter ? Number(starFilter) : undefined;
  const query = useReviews(target, stars);
  const isOwnReviewShown = !stars || stars === overview?.own_review?.stars;

  if (isUnavailableError(overviewQuery.error)) {
    return <QueryStateScreen title={t('title')} query={overviewQuery} />;
  }
  return (
    <Screen
      title={t('title')}
      subtitle={overview?.target_name}
      isScrollable={false}
      toolbar={
        <FilterChips
          options={STAR_FILTERS.map(value => ({
            value,
            label: t('common:rating.stars', {count: Number(value)}),
          }))}
          value={starFilter}
          onChange={setStarFilter}
        />
      }>
      <CursorList
        key={starFilter}
        query={query}
        items={query.data}
        getKey={review => review.id}
        renderItem={review => (
          <PublicReviewCard key={review.id} review={review} />
        )}
        onRefresh={refetch}
        header={
          overview &&
          isOwnReviewShown && (
            <View style={styles.header}>
              {!stars && <RatingBreakdown starCounts={overview.star_counts} />}
              <OwnReview target={target} overview={overview} />
            </View>
          )
        }
        emptyState={
          starFilter ? (
            <EmptyState
              icon="star-outline"
              title={t(
                `empty.${isOwnReviewShown ? 'noOthers' : 'filteredTitle'}`,
              )}
              action={{
                label: t('content:showAll'),
                onPress: () => setStarFilter(undefined),
              }}
            />
          ) : (
            <EmptyState
              icon="comment-text-outline"
              title={t(`empty.${overview?.own_review ? 'noOthers' : 'title'}`)}
              message={t('empty.message')}
            />
          )
        }
      />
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
