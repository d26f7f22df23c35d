import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  buildGuideBody,
  type ManagedGuide,
  saveGuideWrite,
} from '../../../api/adminGuides';
import {SectionedForm} from '../../../components/form/SectionedForm';
import {useBaseVersion} from '../../../components/form/useBaseVersion';
import {useFormExit} from '../../../components/form/useFormExit';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {useToast} from '../../../components/Toast';
import {createId} from '../../../utils/ids';
import {buildGuideValues, guideSchema, type GuideValues} from '../guideForm';
import {GuideDetailFields} from './GuideDetailFields';
import {GuideItemsField} from './GuideItemsField';
import {GuidePreview} from './GuidePreview';

/** Edits `guide`, or adds a guide if there is none. */
export function GuideForm({guide}: {guide?: ManagedGuide}) {
  const {t} = useTranslation(['adminGuides', 'guides', 'common']);
  const showToast = useToast();
  const {failedInput, saveInput: saveGuide} = useFormWrite(saveGuideWrite);
  const [id] = useState(guide?.id ?? failedInput?.guide.id ?? createId);
  const version = useBaseVersion(
    guide?.version,
    guide && buildGuideBody(guide),
  );
  const form = useZodForm(
    guideSchema,
    buildGuideValues(failedInput?.guide ?? guide),
  );
  const {control} = form;
  const exitAfterWrite = useFormExit(form.formState.isDirty);

  function buildGuide(values: GuideValues, isPublished: boolean): ManagedGuide {
    return {...values, id, version, is_published: isPublished};
  }

  async function submitGuide(values: GuideValues, isPublished: boolean) {
    if (isPublished && values.items.length === 0) {
      showToast({tone: 'warning', message: t('guides:errors.guide_empty')});
      return;
    }
    await exitAfterWrite(
      saveGuide({guide: buildGuide(values, isPublished), isNew: !guide}),
    );
  }

  return (
    <SectionedForm
      form={form}
      title={t(guide ? 'edit' : 'create')}
      layout="tabs"
      sections={[
        {
          label: t('sections.details'),
          fieldNames: ['kind', 'title', 'subtitle', 'body', 'cover'],
          content: <GuideDetailFields control={control} />,
        },
        {
          label: t('sections.items'),
          fieldNames: ['items'],
          content: <GuideItemsField control={control} guideId={id} />,
        },
      ]}
      renderPreview={(values, showFirstSection) => (
        <GuidePreview
          guide={buildGuide(values, true)}
          onPress={showFirstSection}
        />
      )}
      action={{
        label: t(
          guide?.is_published
            ? 'common:actions.save'
            : 'common:actions.publish',
        ),
        onSubmit: values => submitGuide(values, true),
      }}
      secondaryAction={{
        label: t(guide?.is_published ? 'unpublish' : 'saveDraft'),
        onSubmit: values => submitGuide(values, false),
      }}
    />
  );
}
