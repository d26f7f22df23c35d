import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  MAX_REVIEW_LENGTH,
  type ReviewOverview,
  type ReviewTarget,
  saveReviewWrite,
  useDeleteReview,
} from '../../../api/reviews';
import {formPhotoSchema} from '../../../api/uploads';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {FailedWriteNotice} from '../../../components/form/FailedWriteNotice';
import {FormError} from '../../../components/form/FormError';
import {TextField} from '../../../components/form/TextField';
import {useDiscardGuard} from '../../../components/form/useDiscardGuard';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {PhotoListField} from '../../../components/PhotoListField';
import {ModerationNotice} from '../../../components/reviews/OwnReview';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {i18n} from '../../../i18n/i18n';
import {useIsOnline} from '../../../services/connectivity';
import {getServerNow} from '../../../services/serverClock';
import {useApiErrors} from '../../../services/useApiErrors';
import {StarsField} from './StarsField';

const MAX_PHOTO_COUNT = 4;

const reviewSchema = z.object({
  stars: z.number().min(1, {error: () => i18n.t('reviews:composer.noStars')}),
  text: z.string().trim().max(MAX_REVIEW_LENGTH),
  photos: z.array(formPhotoSchema).max(MAX_PHOTO_COUNT),
});

interface ReviewFormProps {
  target: ReviewTarget;
  overview: ReviewOverview;
  /** Preselected in a new review. */
  initialStars?: number;
  /** Replaces the form, unless it holds unsaved input. */
  fallback?: ReactElement;
}

export function ReviewForm({
  target,
  overview,
  initialStars,
  fallback,
}: ReviewFormProps) {
  const {own_review: review, target_name: targetName} = overview;
  const {t} = useTranslation(['reviews', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const {setFormErrors} = useApiErrors();
  const {failedInput, saveInput: saveReview} = useFormWrite(saveReviewWrite);
  const deleteReview = useDeleteReview();
  const form = useZodForm(
    reviewSchema,
    failedInput?.content ?? {
      stars: review?.stars ?? initialStars ?? 0,
      text: review?.text ?? '',
      photos: review?.photos ?? [],
    },
  );
  const {isDirty, isSubmitting} = form.formState;
  const {allowLeave} = useDiscardGuard(isDirty);

  async function runWrite(queueWrite: () => Promise<void>, message: string) {
    try {
      await queueWrite();
    } catch (error) {
      setFormErrors(error, form);
      return;
    }
    showToast({tone: 'success', message});
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(content => {
    const savedAt = getServerNow().toISOString();
    return runWrite(
      () => saveReview({target, targetName, content, savedAt}),
      t(isOnline ? 'composer.saved' : 'composer.savedOffline'),
    );
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('composer.deleteTitle'),
      message: t('composer.deleteMessage', {name: targetName}),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(
        () => deleteReview({target, targetName}),
        t('composer.deleted'),
      );
    }
  }

  if (fallback && !isDirty) {
    return fallback;
  }
  return (
    <Screen
      title={t(review ? 'own.edit' : 'composer.title')}
      subtitle={targetName}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t(review ? 'common:actions.save' : 'composer.submit')}
            isLoading={isSubmitting}
            onPress={() => submitForm()}
          />
        </>
      }>
      <FailedWriteNotice form={form} />
      {review && <ModerationNotice status={review.status} />}
      <Controller
        control={form.control}
        name="stars"
        render={({field, fieldState}) => (
          <StarsField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('composer.text')}
        placeholder={t(`composer.placeholder.${target.targetType}`)}
        characterLimit={MAX_REVIEW_LENGTH}
        isOptional
        multiline
      />
      <Controller
        control={form.control}
        name="photos"
        render={({field, fieldState}) => (
          <PhotoListField
            label={t('composer.photos')}
            value={field.value}
            onChange={field.onChange}
            maxCount={MAX_PHOTO_COUNT}
            error={fieldState.error?.message}
            isOptional
          />
        )}
      />
      <Text variant="caption" color="textSecondary">
        {t('composer.visibility')}
      </Text>
      {review && (
        <Button
          variant="plainDestructive"
          icon="trash-can-outline"
          label={t('composer.delete')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
