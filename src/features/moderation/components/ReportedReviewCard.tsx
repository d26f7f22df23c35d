import {useTranslation} from 'react-i18next';
import {type ReportedReview, useDecideReview} from '../../../api/moderation';
import {IconLabel} from '../../../components/IconLabel';
import {ReviewCard} from '../../../components/reviews/ReviewCard';
import {ReportDecision} from './ReportDecision';

export function ReportedReviewCard({review}: {review: ReportedReview}) {
  const {t} = useTranslation('reviews');
  const decideReview = useDecideReview();
  const {id, version, target_name: name} = review;
  return (
    <ReviewCard review={review}>
      <IconLabel
        icon={
          review.target_type === 'venue' ? 'storefront-outline' : 'bank-outline'
        }
        label={name}
      />
      <ReportDecision
        contentType="review"
        name={name}
        reasonLabels={review.reasons.map(reason =>
          t(`report.reasons.${reason}`),
        )}
        onDecide={(decision, onDelivery) =>
          decideReview({...decision, id, version, name}, onDelivery)
        }
      />
    </ReviewCard>
  );
}
