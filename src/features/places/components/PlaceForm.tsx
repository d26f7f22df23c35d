import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type PlaceDetail, savePlaceWrite} from '../../../api/adminPlaces';
import {Banner} from '../../../components/Banner';
import {LocationFields} from '../../../components/form/LocationFields';
import {SectionedForm} from '../../../components/form/SectionedForm';
import {useBaseVersion} from '../../../components/form/useBaseVersion';
import {useFormExit} from '../../../components/form/useFormExit';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {PlaceCard} from '../../../components/PlaceCard';
import {Text} from '../../../components/Text';
import {createId} from '../../../utils/ids';
import {
  buildPlaceValues,
  placeSchema,
  type ValidPlaceValues,
} from '../placeForm';
import {PlaceDetailFields, PlaceVisitFields} from './PlaceFields';

/** Edits `place`, or adds a place if there is none. */
export function PlaceForm({place}: {place?: PlaceDetail}) {
  const {t} = useTranslation(['adminPlaces', 'places', 'common']);
  const {failedInput, saveInput: savePlace} = useFormWrite(savePlaceWrite);
  const [id] = useState(place?.id ?? failedInput?.place.id ?? createId);
  const version = useBaseVersion(place?.version, {
    ...buildPlaceValues(place),
    photos: place?.photos.map(photo => photo.id),
  });
  const form = useZodForm(
    placeSchema,
    buildPlaceValues(failedInput?.place ?? place),
  );
  const {control} = form;
  const exitAfterWrite = useFormExit(form.formState.isDirty);

  function buildPlace({location, ...fields}: ValidPlaceValues): PlaceDetail {
    return {
      ...fields,
      ...location,
      id,
      version,
      cover: fields.photos[0] ?? null,
      rating_average: place?.rating_average ?? null,
      rating_count: place?.rating_count ?? 0,
    };
  }

  return (
    <SectionedForm
      form={form}
      title={t(place ? 'edit' : 'create')}
      layout={place ? 'tabs' : 'steps'}
      sections={[
        {
          label: t('sections.details'),
          fieldNames: ['name', 'kind', 'description', 'photos'],
          content: <PlaceDetailFields control={control} />,
        },
        {
          label: t('sections.location'),
          fieldNames: ['location', 'address', 'district'],
          content: <LocationFields hasDistrict isAddressOptional />,
        },
        {
          label: t('sections.visit'),
          fieldNames: ['visit_info', 'opening_hours'],
          content: <PlaceVisitFields control={control} />,
        },
      ]}
      renderPreview={(values, showFirstSection) => (
        <>
          <PlaceCard place={buildPlace(values)} onPress={showFirstSection} />
          {Boolean(values.description) && <Text>{values.description}</Text>}
          {Boolean(values.visit_info) && (
            <Banner
              tone="neutral"
              title={t('places:visitInfo')}
              message={values.visit_info}
            />
          )}
        </>
      )}
      action={{
        label: t(place ? 'common:actions.save' : 'common:actions.publish'),
        onSubmit: values =>
          exitAfterWrite(savePlace({place: buildPlace(values), isNew: !place})),
      }}
    />
  );
}
