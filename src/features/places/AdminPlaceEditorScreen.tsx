import {useTranslation} from 'react-i18next';
import {useAdminPlace} from '../../api/adminPlaces';
import {RecordLoader} from '../../components/form/RecordLoader';
import {PlaceForm} from './components/PlaceForm';

export function AdminPlaceEditorScreen({
  route,
}: ScreenProps<'AdminPlaceEditor'>) {
  const placeId = route.params?.placeId;
  return placeId ? <SavedPlaceForm placeId={placeId} /> : <PlaceForm />;
}

/** Waits for the refetch, since an edit of an outdated cached copy would end in a conflict. */
function SavedPlaceForm({placeId}: {placeId: string}) {
  const {t} = useTranslation('adminPlaces');
  const query = useAdminPlace(placeId);
  return (
    <RecordLoader
      title={t('edit')}
      query={query}
      record={query.isFetching ? undefined : query.data}>
      {place => <PlaceForm place={place} />}
    </RecordLoader>
  );
}
