import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getAuthorName} from '../../api/reportsAndBlocks';
import type {Review} from '../../api/reviews';
import {createStyles} from '../../theme/createStyles';
import {IconButton} from '../IconButton';
import {ReviewActionsSheet} from './ReviewActionsSheet';
import {ReviewCard} from './ReviewCard';
import {useReviewActions} from './useReviewActions';

interface PublicReviewCardProps {
  review: Review;
  /** False in the console, which lists every author. */
  canBlock?: boolean;
  children?: ReactNode;
}

/**
 * Another member's review, which the viewer can report or whose author they can block.
 * Key it by the review in a recycling list, or its open sheet can move to another review.
 */
export function PublicReviewCard({
  review,
  canBlock = true,
  children,
}: PublicReviewCardProps) {
  const {t} = useTranslation('reviews');
  const styles = useStyles();
  const {reportReview, blockAuthor} = useReviewActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ReviewCard
        review={review}
        action={
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={t('actions.label', {name: getAuthorName(review.author)})}
            onPress={() => setIsSheetOpen(true)}
            style={styles.menuButton}
          />
        }>
        {children}
      </ReviewCard>
      {isSheetOpen && (
        <ReviewActionsSheet
          review={review}
          onReport={reason => reportReview(review, reason)}
          onBlock={canBlock ? () => blockAuthor(review.author) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  menuButton: {marginRight: -spacing.sm},
}));
