import {useTranslation} from 'react-i18next';
import type {AddressMatch} from '../../../api/addresses';
import {ChipSelectField} from '../../../components/form/ChipSelectField';
import {GalleryField} from '../../../components/form/GalleryField';
import {LocationField} from '../../../components/form/LocationField';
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
  location: LocationFields,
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

function LocationFields({form}: SectionProps) {
  const {t} = useTranslation('businessProfile');

  // A match is a neighbour's address: it suggests the district, but never the door number.
  function suggestDistrict({district}: AddressMatch) {
    if (!form.getValues('district')) {
      form.setValue('district', district, {shouldDirty: true});
    }
  }

  return (
    <>
      <LocationField
        control={form.control}
        name="location"
        label={t('fields.location')}
        onAddressSelect={suggestDistrict}
      />
      <TextField
        control={form.control}
        name="address"
        label={t('fields.address')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="district"
        label={t('fields.district')}
        autoCapitalize="words"
        isOptional
      />
    </>
  );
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
