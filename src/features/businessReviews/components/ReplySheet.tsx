import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {setReplyWrite} from '../../../api/businessReviews';
import {getAuthorName} from '../../../api/reportsAndBlocks';
import {MAX_REVIEW_LENGTH, type Review} from '../../../api/reviews';
import {Card} from '../../../components/Card';
import {FailedWriteNotice} from '../../../components/form/FailedWriteNotice';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {RatingStars} from '../../../components/RatingStars';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {getServerNow} from '../../../services/serverClock';
import {createStyles} from '../../../theme/createStyles';

const replySchema = z.object({
  text: z.string().trim().min(1).max(MAX_REVIEW_LENGTH),
});

interface ReplySheetProps {
  businessId: string;
  review: Review;
  onClose: () => void;
}

export function ReplySheet({businessId, review, onClose}: ReplySheetProps) {
  const {t} = useTranslation('businessReviews');
  const styles = useStyles();
  const showToast = useToast();
  const {failedInput, saveInput: setReply} = useFormWrite(setReplyWrite);
  const form = useZodForm(replySchema, {
    text: (failedInput ?? review).reply?.text ?? '',
  });

  async function saveReply({text}: z.output<typeof replySchema>) {
    const createdAt = review.reply?.created_at ?? getServerNow().toISOString();
    await setReply({businessId, review, reply: {text, created_at: createdAt}});
    showToast({tone: 'success', message: t('sheet.saved')});
  }

  return (
    <FormSheet
      form={form}
      title={t('sheet.title', {name: getAuthorName(review.author)})}
      submitLabel={t('sheet.submit')}
      onSubmit={saveReply}
      onClose={onClose}>
      <FailedWriteNotice form={form} />
      <Card padding="compact" style={styles.quote}>
        <RatingStars rating={review.stars} />
        {Boolean(review.text) && (
          <Text color="textSecondary" numberOfLines={4}>
            {review.text}
          </Text>
        )}
      </Card>
      <TextField
        control={form.control}
        name="text"
        label={t('sheet.label')}
        hint={t('sheet.hint')}
        characterLimit={MAX_REVIEW_LENGTH}
        multiline
      />
    </FormSheet>
  );
}

const useStyles = createStyles(({spacing}) => ({
  quote: {gap: spacing.xs},
}));
