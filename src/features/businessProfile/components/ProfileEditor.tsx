import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BusinessDetail, ProfileEdit} from '../../../api/businesses';
import type {WriteDefinition} from '../../../api/queuedWrites';
import {SectionedForm} from '../../../components/form/SectionedForm';
import {useFormExit} from '../../../components/form/useFormExit';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {useToast} from '../../../components/Toast';
import {
  buildProfile,
  buildProfileValues,
  PROFILE_SECTIONS,
  profileSchema,
  type ProfileSection,
  type ValidProfileValues,
} from '../profileForm';
import {useProfileSections} from './ProfileFields';
import {ProfilePreview} from './ProfilePreview';

interface ProfileEditorProps {
  business: BusinessDetail;
  initialSection?: ProfileSection;
  write: WriteDefinition<ProfileEdit>;
}

export function ProfileEditor({
  business,
  initialSection = 'details',
  write,
}: ProfileEditorProps) {
  const {t} = useTranslation(['businessProfile', 'common']);
  const showToast = useToast();
  const {failedInput, saveInput} = useFormWrite(write);
  const [baseBusiness, setBaseBusiness] = useState(business);
  const form = useZodForm(
    profileSchema,
    buildProfileValues(failedInput?.profile ?? business),
  );
  const sections = useProfileSections(form);
  const {isDirty} = form.formState;
  const hasChanges = isDirty || failedInput !== undefined;
  const exitAfterWrite = useFormExit(isDirty);

  // An untouched form follows a refetch. An edited one keeps its base, so a conflict is detected.
  useEffect(() => {
    if (!hasChanges && business !== baseBusiness) {
      setBaseBusiness(business);
      form.reset(buildProfileValues(business));
    }
  }, [business, baseBusiness, hasChanges, form]);

  async function saveChanges(values: ValidProfileValues) {
    if (hasChanges) {
      await saveInput({
        businessId: business.id,
        profile: buildProfile(values),
        version: baseBusiness.version,
      });
      showToast({message: t('saved')});
    }
  }

  return (
    <SectionedForm
      form={form}
      title={t('editorTitle')}
      subtitle={business.name}
      layout="tabs"
      sections={sections}
      initialSectionIndex={PROFILE_SECTIONS.indexOf(initialSection)}
      renderPreview={values => (
        <ProfilePreview profile={buildProfile(values)} />
      )}
      action={{
        label: t('common:actions.save'),
        onSubmit: values => exitAfterWrite(saveChanges(values)),
      }}
    />
  );
}
