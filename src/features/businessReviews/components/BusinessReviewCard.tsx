import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSetReply} from '../../../api/businessReviews';
import {getAuthorName} from '../../../api/reportsAndBlocks';
import type {Review} from '../../../api/reviews';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {PublicReviewCard} from '../../../components/reviews/PublicReviewCard';
import {createStyles} from '../../../theme/createStyles';

interface BusinessReviewCardProps {
  businessId: string;
  review: Review;
  onReply: () => void;
}

export function BusinessReviewCard({
  businessId,
  review,
  onReply,
}: BusinessReviewCardProps) {
  const {t} = useTranslation(['businessReviews', 'common']);
  const styles = useStyles();
  const confirm = useConfirm();
  const setReply = useSetReply();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', {name: getAuthorName(review.author)}),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setReply({businessId, review, reply: null});
    }
  }

  return (
    <PublicReviewCard review={review} canBlock={false}>
      <View style={styles.buttons}>
        <Button
          size="small"
          variant={review.reply ? 'secondary' : 'tinted'}
          icon={review.reply ? 'pencil-outline' : 'reply'}
          label={t(review.reply ? 'editReply' : 'reply')}
          onPress={onReply}
        />
        {review.reply && (
          <Button
            size="small"
            variant="plainDestructive"
            label={t('deleteReply')}
            onPress={confirmDeletion}
          />
        )}
      </View>
    </PublicReviewCard>
  );
}

const useStyles = createStyles(({spacing}) => ({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
}));
