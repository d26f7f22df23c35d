import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getAuthorName,
  type ReviewReportReason,
} from '../../api/reportsAndBlocks';
import type {Review} from '../../api/reviews';
import {BottomSheet} from '../BottomSheet';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';

const REASONS: ReviewReportReason[] = [
  'offensive',
  'spam',
  'fake',
  'personal_data',
  'other',
];

interface ReviewActionsSheetProps {
  review: Review;
  onReport: (reason: ReviewReportReason) => void;
  /** Without it the sheet offers only the report. */
  onBlock?: () => void;
  onClose: () => void;
}

/** Mount it to open it. It closes before it calls an action. */
export function ReviewActionsSheet({
  review,
  onReport,
  onBlock,
  onClose,
}: ReviewActionsSheetProps) {
  const {t} = useTranslation('reviews');
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const name = getAuthorName(review.author);
  const isApproved = review.status === 'approved';

  function runAction(action: () => void) {
    onClose();
    action();
  }

  return (
    <BottomSheet
      isVisible
      title={isChoosingReason ? t('report.title') : t('actions.title', {name})}
      subtitle={isChoosingReason ? t('report.subtitle') : undefined}
      onClose={onClose}>
      {isChoosingReason ? (
        <ListGroup>
          {REASONS.map(reason => (
            <ListRow
              key={reason}
              title={t(`report.reasons.${reason}`)}
              onPress={() => runAction(() => onReport(reason))}
            />
          ))}
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon="flag-outline"
            title={t('actions.report')}
            subtitle={t(`actions.${isApproved ? 'approved' : 'reportHint'}`)}
            disabled={isApproved}
            onPress={() => setIsChoosingReason(true)}
          />
          {onBlock && (
            <ListRow
              icon="account-cancel-outline"
              title={t('actions.block', {name})}
              subtitle={t('actions.blockHint')}
              isDestructive
              onPress={() => runAction(onBlock)}
            />
          )}
        </ListGroup>
      )}
    </BottomSheet>
  );
}
