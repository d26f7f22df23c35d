import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBusinessName} from '../../../api/businesses';
import {type ManagedStory, saveStoryWrite} from '../../../api/managedStories';
import {Button} from '../../../components/Button';
import {FailedWriteNotice} from '../../../components/form/FailedWriteNotice';
import {FieldError} from '../../../components/form/Field';
import {TextField} from '../../../components/form/TextField';
import {useBaseVersion} from '../../../components/form/useBaseVersion';
import {useFormExit} from '../../../components/form/useFormExit';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {AddPhotoTile} from '../../../components/PhotoTile';
import {Screen} from '../../../components/Screen';
import {STORY_FRAME_SIZE, StoryFrame} from '../../../components/StoryFrame';
import {Text} from '../../../components/Text';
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
  const {t} = useTranslation(['storyManager', 'common', 'app']);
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
  const exitAfterWrite = useFormExit(formState.isDirty);
  const {photo, caption} = form.watch();

  async function choosePhoto() {
    const [pickedPhoto] = await pickPhotos(1);
    if (pickedPhoto) {
      form.setValue('photo', pickedPhoto, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const submitForm = form.handleSubmit(values =>
    exitAfterWrite(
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
        <View style={styles.photoPrompt}>
          <AddPhotoTile isLarge onPress={choosePhoto} style={styles.addTile} />
          <FieldError message={formState.errors.photo?.message} />
          {!formState.errors.photo && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('photoHint')}
            </Text>
          )}
        </View>
      )}
      {photo && !story && (
        <Button
          label={t('app:photos.replace')}
          icon="image-edit-outline"
          variant="secondary"
          size="small"
          onPress={choosePhoto}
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
        minLineCount={2}
      />
    </Screen>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  photoPrompt: {gap: spacing.sm},
  addTile: {...STORY_FRAME_SIZE, alignSelf: 'center', borderRadius: radii.hero},
  replaceButton: {alignSelf: 'center'},
}));
