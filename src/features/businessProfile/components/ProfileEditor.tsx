import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BusinessDetail, ProfileEdit} from '../../../api/businesses';
import {SectionedForm} from '../../../components/form/SectionedForm';
import {useFormExit} from '../../../components/form/useFormExit';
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
  onSave: (edit: ProfileEdit) => Promise<void>;
}

export function ProfileEditor({
  business,
  initialSection = 'details',
  onSave,
}: ProfileEditorProps) {
  const {t} = useTranslation(['businessProfile', 'common']);
  const showToast = useToast();
  const [baseBusiness, setBaseBusiness] = useState(business);
  const form = useZodForm(profileSchema, buildProfileValues(business));
  const sections = useProfileSections(form);
  const {isDirty} = form.formState;
  const exitAfter = useFormExit(isDirty);

  // An untouched form follows a refetch. An edited one keeps its base, so a conflict is detected.
  useEffect(() => {
    if (!isDirty && business !== baseBusiness) {
      setBaseBusiness(business);
      form.reset(buildProfileValues(business));
    }
  }, [business, baseBusiness, isDirty, form]);

  async function saveChanges(values: ValidProfileValues) {
    if (isDirty) {
      await onSave({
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
        onSubmit: values => exitAfter(saveChanges(values)),
      }}
    />
  );
}
