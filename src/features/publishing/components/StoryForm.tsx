import {useTranslation} from 'react-i18next';
import {useBusinessName} from '../../../api/businesses';
import {type ManagedStory, saveStoryWrite} from '../../../api/managedStories';
import {Button} from '../../../components/Button';
import {ControlledPhotoField} from '../../../components/form/ControlledPhotoField';
import {FailedWriteNotice} from '../../../components/form/FailedWriteNotice';
import {TextField} from '../../../components/form/TextField';
import {useBaseVersion} from '../../../components/form/useBaseVersion';
import {useFormExit} from '../../../components/form/useFormExit';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';
import {StoryFrame} from '../../../components/StoryFrame';
import {usePhotoPicker} from '../../../components/usePhotoPicker';
import {createStyles} from '../../../theme/createStyles';
import {createEmptyStory, MAX_CAPTION_LENGTH, storySchema} from '../storyForm';

interface StoryFormProps {
  businessId: string;
  /** The story whose caption is edited. */
  story?: ManagedStory;
  /** The story whose content a new one starts with. */
  template?: ManagedStory;
}

export function StoryForm({businessId, story, template}: StoryFormProps) {
  const {t} = useTranslation(['storyManager', 'managedList', 'common', 'app']);
  const styles = useStyles();
  const businessName = useBusinessName(businessId);
  const pickPhotos = usePhotoPicker();
  const {failedInput, saveInput: saveStory} = useFormWrite(saveStoryWrite);
  const source = failedInput?.story ?? story ?? template;
  const version = useBaseVersion(story?.version, story?.caption);
  const form = useZodForm(storySchema, {
    photo: source?.photo ?? null,
    caption: source?.caption ?? '',
  });
  const {control, formState} = form;
  const leaveAfter = useFormExit(formState.isDirty);
  const {photo, caption} = form.watch();

  async function replacePhoto() {
    const [pickedPhoto] = await pickPhotos(1);
    if (pickedPhoto) {
      form.setValue('photo', pickedPhoto, {shouldDirty: true});
    }
  }

  const submitForm = form.handleSubmit(values =>
    leaveAfter(
      saveStory({
        businessId,
        isNew: !story,
        story: {
          ...(story ?? createEmptyStory(failedInput?.story.id)),
          ...values,
          version,
        },
      }),
    ),
  );

  return (
    <Screen
      title={t(story ? 'edit' : 'create')}
      subtitle={businessName}
      footer={
        <Button
          label={t(story ? 'common:actions.save' : 'common:actions.publish')}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }>
      <OfflineBanner />
      <FailedWriteNotice form={form} />
      {photo ? (
        <StoryFrame photo={photo} venueName={businessName} caption={caption} />
      ) : (
        <ControlledPhotoField
          control={control}
          name="photo"
          label={t('managedList:photo')}
          hint={t('photoHint')}
        />
      )}
      {photo && !story && (
        <Button
          label={t('app:photos.replace')}
          icon="image-edit-outline"
          variant="secondary"
          size="small"
          onPress={replacePhoto}
          style={styles.replaceButton}
        />
      )}
      <TextField
        control={control}
        name="caption"
        label={t('caption')}
        hint={t('captionHint')}
        characterLimit={MAX_CAPTION_LENGTH}
        isOptional
        multiline
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({replaceButton: {alignSelf: 'center'}}));
