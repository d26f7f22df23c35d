import {useTranslation} from 'react-i18next';
import {ChipSelectField} from '../../../components/form/ChipSelectField';
import {GalleryField} from '../../../components/form/GalleryField';
import {OpeningHoursField} from '../../../components/form/OpeningHoursField';
import {TextField} from '../../../components/form/TextField';
import {PLACE_KINDS, placeKindVisuals} from '../../../theme/visuals';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_VISIT_INFO_LENGTH,
  type PlaceControl,
} from '../placeForm';

interface PlaceFieldsProps {
  control: PlaceControl;
}

export function PlaceDetailFields({control}: PlaceFieldsProps) {
  const {t} = useTranslation(['adminPlaces', 'common']);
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
        name="kind"
        label={t('fields.kind')}
        options={PLACE_KINDS.map(kind => ({
          value: kind,
          label: t(`common:placeKinds.${kind}`),
          icon: placeKindVisuals[kind].icon,
        }))}
      />
      <TextField
        control={control}
        name="description"
        label={t('fields.description')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <GalleryField
        control={control}
        name="photos"
        label={t('fields.photos')}
        hint={t('fields.photosHint')}
        maxCount={MAX_PHOTO_COUNT}
        isOptional
      />
    </>
  );
}

export function PlaceVisitFields({control}: PlaceFieldsProps) {
  const {t} = useTranslation(['adminPlaces', 'places']);
  return (
    <>
      <TextField
        control={control}
        name="visit_info"
        label={t('places:visitInfo')}
        hint={t('fields.visitInfoHint')}
        characterLimit={MAX_VISIT_INFO_LENGTH}
        isOptional
        multiline
      />
      <OpeningHoursField
        control={control}
        name="opening_hours"
        label={t('places:hours')}
        isOptional
      />
    </>
  );
}
