import {useTranslation} from 'react-i18next';
import {
  getAuthorName,
  type ReviewAuthor,
  type ReviewReportReason,
  useReportReview,
  useSetBlock,
} from '../../api/reportsAndBlocks';
import type {Review} from '../../api/reviews';
import {useMemberAction} from '../../services/useMemberAction';
import {useToast} from '../Toast';
import {useReportToast} from '../useReportToast';

/** Returns the report and block actions, each confirmed by a toast. A guest signs in first. */
export function useReviewActions() {
  const {t} = useTranslation(['reviews', 'common']);
  const showToast = useToast();
  const queueReport = useReportReview();
  const showReportToast = useReportToast(t('report.sent'));
  const setBlock = useSetBlock();

  const reportReview = useMemberAction(
    (review: Review, reason: ReviewReportReason) =>
      queueReport({reviewId: review.id, reason}, showReportToast),
  );

  const blockAuthor = useMemberAction(async (member: ReviewAuthor) => {
    await setBlock({member, isBlocked: true});
    showToast({
      message: t('blocks.blocked', {name: getAuthorName(member)}),
      action: {
        label: t('common:actions.undo'),
        onPress: () => setBlock({member, isBlocked: false}),
      },
    });
  });

  return {reportReview, blockAuthor};
}
