import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  BusinessDetail,
  BusinessProfile,
  ProfileEdit,
} from '../../../api/businesses';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {FormError} from '../../../components/form/FormError';
import {useDiscardGuard} from '../../../components/form/useDiscardGuard';
import {useZodForm} from '../../../components/form/useZodForm';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';
import {TabStrip} from '../../../components/TabStrip';
import {useToast} from '../../../components/Toast';
import {useApiErrors} from '../../../services/useApiErrors';
import {
  buildProfile,
  buildProfileValues,
  findInvalidSection,
  PROFILE_SECTIONS,
  profileSchema,
  type ProfileSection,
} from '../profileForm';
import {ProfileFields} from './ProfileFields';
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
  const navigation = useNavigation();
  const showToast = useToast();
  const {setFormErrors} = useApiErrors();
  const [section, setSection] = useState(initialSection);
  const [previewedProfile, setPreviewedProfile] =
    useState<BusinessProfile | null>(null);
  const [baseBusiness, setBaseBusiness] = useState(business);
  const form = useZodForm(profileSchema, buildProfileValues(business));
  const {isDirty, isSubmitting} = form.formState;
  const {allowLeave} = useDiscardGuard(isDirty);

  // An untouched form follows a refetch. An edited one keeps its base, so a conflict is detected.
  useEffect(() => {
    if (!isDirty && business !== baseBusiness) {
      setBaseBusiness(business);
      form.reset(buildProfileValues(business));
    }
  }, [business, baseBusiness, isDirty, form]);

  function showInvalidSection(errors: object) {
    setSection(findInvalidSection(errors));
  }

  const showPreview = form.handleSubmit(
    values => setPreviewedProfile(buildProfile(values)),
    showInvalidSection,
  );

  const saveProfile = form.handleSubmit(async values => {
    try {
      await onSave({
        businessId: business.id,
        profile: buildProfile(values),
        version: baseBusiness.version,
      });
      showToast({message: t('saved')});
      allowLeave();
      navigation.goBack();
    } catch (error) {
      setFormErrors(error, form);
    }
  }, showInvalidSection);

  return (
    <Screen
      title={t('editorTitle')}
      subtitle={business.name}
      scrollKey={section}
      toolbar={
        <TabStrip
          options={PROFILE_SECTIONS.map(value => ({
            value,
            label: t(`sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
      footer={
        <ButtonRow>
          <Button
            label={t('preview')}
            icon="eye-outline"
            variant="secondary"
            onPress={() => showPreview()}
          />
          <Button
            label={t('common:actions.save')}
            disabled={!isDirty}
            isLoading={isSubmitting}
            onPress={() => saveProfile()}
          />
        </ButtonRow>
      }>
      <OfflineBanner />
      <FormError control={form.control} />
      <ProfileFields form={form} section={section} />
      {previewedProfile && (
        <BottomSheet
          isVisible
          title={t('previewTitle')}
          onClose={() => setPreviewedProfile(null)}>
          <ProfilePreview profile={previewedProfile} />
        </BottomSheet>
      )}
    </Screen>
  );
}
