import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReportedReviews, useReportedStories} from '../../api/moderation';
import type {CursorQueryResult} from '../../api/useCursorQuery';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {TabStrip} from '../../components/TabStrip';
import {ReportedReviewCard} from './components/ReportedReviewCard';
import {ReportedStoryCard} from './components/ReportedStoryCard';

function formatQueueSize({
  data,
  hasNextPage,
}: Pick<CursorQueryResult<unknown>, 'data' | 'hasNextPage'>) {
  return hasNextPage ? `${data?.length}+` : data?.length;
}

type Tab = 'reviews' | 'stories';

export function AdminModerationScreen() {
  const {t} = useTranslation('moderation');
  const reviewsQuery = useReportedReviews();
  const storiesQuery = useReportedStories();
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const isLoaded =
    reviewsQuery.isFetchedAfterMount && storiesQuery.isFetchedAfterMount;
  // Chosen once, so that the last decision of a tab does not switch to the other.
  if (chosenTab === null && isLoaded) {
    const hasOnlyStories =
      !reviewsQuery.data?.length && !!storiesQuery.data?.length;
    setChosenTab(hasOnlyStories ? 'stories' : 'reviews');
  }
  const tab = chosenTab ?? 'reviews';
  const emptyState = (
    <EmptyState
      icon="shield-check-outline"
      tone="success"
      title={t(`empty.${tab}`)}
      message={t('empty.message')}
    />
  );

  // Cards are keyed so that a recycled row never carries an open sheet over to other content.
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      isScrollable={false}
      toolbar={
        <TabStrip
          options={[
            {
              value: 'reviews',
              label: t('tabs.reviews'),
              count: formatQueueSize(reviewsQuery),
            },
            {
              value: 'stories',
              label: t('tabs.stories'),
              count: formatQueueSize(storiesQuery),
            },
          ]}
          value={tab}
          onChange={setChosenTab}
        />
      }>
      {tab === 'reviews' && (
        <CursorList
          query={reviewsQuery}
          items={reviewsQuery.data}
          getKey={review => review.id}
          renderItem={review => (
            <ReportedReviewCard key={review.id} review={review} />
          )}
          emptyState={emptyState}
        />
      )}
      {tab === 'stories' && (
        <CursorList
          query={storiesQuery}
          items={storiesQuery.data}
          getKey={story => story.id}
          renderItem={story => (
            <ReportedStoryCard key={story.id} story={story} />
          )}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
