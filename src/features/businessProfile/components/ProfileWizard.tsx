import {useTranslation} from 'react-i18next';
import type {BusinessProfile} from '../../../api/businesses';
import {Banner} from '../../../components/Banner';
import {FormError} from '../../../components/form/FormError';
import {SectionedForm} from '../../../components/form/SectionedForm';
import {useDiscardGuard} from '../../../components/form/useDiscardGuard';
import {useZodForm} from '../../../components/form/useZodForm';
import {useApiErrors} from '../../../services/useApiErrors';
import {
  buildProfile,
  buildProfileValues,
  EMPTY_PROFILE_VALUES,
  profileSchema,
  type ValidProfileValues,
} from '../profileForm';
import {useProfileSections} from './ProfileFields';
import {ProfilePreview} from './ProfilePreview';

interface ProfileWizardProps {
  title: string;
  submitLabel: string;
  /** An owner is addressed about their own business; an editor gets plain section titles. */
  audience: 'owner' | 'editor';
  /** Default: an empty form. */
  initialProfile?: BusinessProfile;
  onSubmit: (profile: BusinessProfile) => Promise<void>;
  /** Called after `onSubmit`, when the screen may be left without a question. */
  onFinish: () => void;
}

/** A new business's profile, one section per step, followed by a preview. */
export function ProfileWizard({
  title,
  submitLabel,
  audience,
  initialProfile,
  onSubmit,
  onFinish,
}: ProfileWizardProps) {
  const {t} = useTranslation('businessProfile');
  const {setFormErrors} = useApiErrors();
  const form = useZodForm(
    profileSchema,
    initialProfile ? buildProfileValues(initialProfile) : EMPTY_PROFILE_VALUES,
  );
  const {allowLeave} = useDiscardGuard(form.formState.isDirty);
  const sections = useProfileSections(form);
  const ownerSections = sections.map(section => ({
    ...section,
    stepTitle: t(`steps.${section.name}.title`),
    stepDescription: t(`steps.${section.name}.description`),
  }));

  async function submitProfile(values: ValidProfileValues) {
    try {
      await onSubmit(buildProfile(values));
      allowLeave();
      onFinish();
    } catch (error) {
      setFormErrors(error, form);
    }
  }

  return (
    <SectionedForm
      form={form}
      title={title}
      layout="steps"
      sections={audience === 'owner' ? ownerSections : sections}
      renderPreview={values => (
        <>
          <FormError control={form.control} />
          {audience === 'owner' && (
            <Banner
              tone="accent"
              icon="shield-check-outline"
              message={t('approvalNotice')}
            />
          )}
          <ProfilePreview profile={buildProfile(values)} />
        </>
      )}
      action={{label: submitLabel, onSubmit: submitProfile}}
    />
  );
}
