import {useTranslation} from 'react-i18next';
import {ChipSelectField} from '../../../components/form/ChipSelectField';
import {GalleryField} from '../../../components/form/GalleryField';
import {LocationFields} from '../../../components/form/LocationFields';
import {OpeningHoursField} from '../../../components/form/OpeningHoursField';
import {TextField} from '../../../components/form/TextField';
import {BUSINESS_CATEGORIES, categoryVisuals} from '../../../theme/visuals';
import {
  fieldsBySection,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  PROFILE_SECTIONS,
  type ProfileForm,
} from '../profileForm';

const PHONE_PLACEHOLDER = '0532 123 45 67';

interface SectionProps {
  form: ProfileForm;
}

const componentsBySection = {
  details: DetailsFields,
  location: ProfileLocationFields,
  hours: HoursFields,
  photos: PhotoFields,
};

/** Returns the profile's sections for a `SectionedForm`. */
export function useProfileSections(form: ProfileForm) {
  const {t} = useTranslation('businessProfile');
  return PROFILE_SECTIONS.map(name => {
    const SectionFields = componentsBySection[name];
    return {
      name,
      label: t(`sections.${name}`),
      fieldNames: fieldsBySection[name],
      content: <SectionFields form={form} />,
    };
  });
}

function DetailsFields({form: {control}}: SectionProps) {
  const {t} = useTranslation(['businessProfile', 'common']);
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipSelectField
        control={control}
        name="category"
        label={t('fields.category')}
        options={BUSINESS_CATEGORIES.map(category => ({
          value: category,
          label: t(`common:categories.${category}`),
          icon: categoryVisuals[category].icon,
        }))}
      />
      <TextField
        control={control}
        name="description"
        label={t('fields.description')}
        hint={t('fields.descriptionHint')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        placeholder={PHONE_PLACEHOLDER}
        icon="phone-outline"
        inputMode="tel"
        isOptional
      />
      <TextField
        control={control}
        name="messaging_number"
        label={t('fields.messagingNumber')}
        hint={t('fields.messagingHint')}
        placeholder={PHONE_PLACEHOLDER}
        icon="whatsapp"
        inputMode="tel"
        isOptional
      />
    </>
  );
}

function ProfileLocationFields() {
  return <LocationFields hasDistrict />;
}

function HoursFields({form: {control}}: SectionProps) {
  const {t} = useTranslation('businessProfile');
  return (
    <OpeningHoursField
      control={control}
      name="opening_hours"
      label={t('fields.hours')}
      isOptional
    />
  );
}

function PhotoFields({form: {control}}: SectionProps) {
  const {t} = useTranslation('businessProfile');
  return (
    <GalleryField
      control={control}
      name="photos"
      label={t('fields.photos')}
      hint={t('fields.photosHint')}
      maxCount={MAX_PHOTO_COUNT}
      isOptional
    />
  );
}
