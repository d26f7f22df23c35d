import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BusinessProfile} from '../../../api/businesses';
import {FormError} from '../../../components/form/FormError';
import {useDiscardGuard} from '../../../components/form/useDiscardGuard';
import {useZodForm} from '../../../components/form/useZodForm';
import {SteppedScreen} from '../../../components/SteppedScreen';
import {useApiErrors} from '../../../services/useApiErrors';
import {
  buildProfile,
  EMPTY_PROFILE_VALUES,
  fieldsBySection,
  PROFILE_SECTIONS,
  profileSchema,
} from '../profileForm';
import {ProfileFields} from './ProfileFields';
import {ProfilePreview} from './ProfilePreview';

interface ProfileWizardProps {
  title: string;
  submitLabel: string;
  /** An owner is addressed about their own business; an editor gets plain section titles. */
  audience: 'owner' | 'editor';
  onSubmit: (profile: BusinessProfile) => Promise<void>;
  /** Called after `onSubmit`, when the screen may be left without a question. */
  onFinish: () => void;
}

/** A new business's profile, one section per step, followed by a review. */
export function ProfileWizard({
  title,
  submitLabel,
  audience,
  onSubmit,
  onFinish,
}: ProfileWizardProps) {
  const {t} = useTranslation('businessProfile');
  const {setFormErrors} = useApiErrors();
  const form = useZodForm(profileSchema, EMPTY_PROFILE_VALUES);
  const {allowLeave} = useDiscardGuard(form.formState.isDirty);
  const [stepIndex, setStepIndex] = useState(0);
  const section = PROFILE_SECTIONS[stepIndex];
  const step = section ?? 'review';
  const editorStepTitle = t(section ? `sections.${section}` : 'previewTitle');

  const submitForm = form.handleSubmit(async values => {
    try {
      await onSubmit(buildProfile(values));
      allowLeave();
      onFinish();
    } catch (error) {
      setFormErrors(error, form);
    }
  });

  async function completeStep() {
    if (!section) {
      await submitForm();
      return;
    }
    const fieldNames = fieldsBySection[section];
    // A touched field is validated as it changes, so its error clears once it is corrected.
    fieldNames.forEach(name =>
      form.setValue(name, form.getValues(name), {shouldTouch: true}),
    );
    if (await form.trigger(fieldNames, {shouldFocus: true})) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <SteppedScreen
      title={title}
      stepIndex={stepIndex}
      stepCount={PROFILE_SECTIONS.length + 1}
      stepTitle={
        audience === 'owner' ? t(`steps.${step}.title`) : editorStepTitle
      }
      stepDescription={
        audience === 'owner' ? t(`steps.${step}.description`) : undefined
      }
      submitLabel={submitLabel}
      isSubmitting={form.formState.isSubmitting}
      onNext={completeStep}
      onPrevious={() => setStepIndex(stepIndex - 1)}>
      <FormError control={form.control} />
      {section ? (
        <ProfileFields form={form} section={section} />
      ) : (
        <ProfilePreview
          profile={buildProfile(profileSchema.parse(form.getValues()))}
        />
      )}
    </SteppedScreen>
  );
}
