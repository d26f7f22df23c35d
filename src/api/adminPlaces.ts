import {useEffect} from 'react';
import {i18n} from '../i18n/i18n';
import {matchesQuery} from '../utils/text';
import {api, buildRequest, type Schemas} from './client';
import {feedKeys} from './feed';
import {guideKeys} from './guides';
import {omitById, upsertById} from './listUpdates';
import {placeKeys, type PlaceSummary, usePlace} from './places';
import {
  defineWrite,
  onWrite,
  useOptimisticData,
  usePendingInputs,
  useQueuedWrite,
} from './queuedWrites';
import {type CursorQueryResult, useCursorQuery} from './useCursorQuery';

export type PlaceDetail = Schemas['PlaceDetail'];

function buildWriteScope(placeId: string) {
  return {
    resourceKey: `place:${placeId}`,
    invalidates: [placeKeys.all, guideKeys.all, feedKeys.all],
  };
}

export const savePlaceWrite = defineWrite(
  'places.save',
  ({place, isNew}: {place: PlaceDetail; isNew: boolean}) => {
    const content = {
      name: place.name,
      kind: place.kind,
      description: place.description,
      visit_info: place.visit_info,
      district: place.district,
      address: place.address,
      lat: place.lat,
      lng: place.lng,
      opening_hours: place.opening_hours,
      photo_ids: place.photos.map(photo => photo.id),
    };
    return {
      ...buildWriteScope(place.id),
      request: isNew
        ? buildRequest('post', '/api/v1/admin/places', {
            body: {...content, id: place.id},
          })
        : buildRequest('put', '/api/v1/admin/places/{place_id}', {
            path: {place_id: place.id},
            body: {...content, base_version: place.version},
          }),
      description: i18n.t('adminPlaces:writes.save', {name: place.name}),
      photos: place.photos,
    };
  },
);

const deletePlaceWrite = defineWrite(
  'places.delete',
  ({id, name}: {id: string; name: string}) => ({
    ...buildWriteScope(id),
    request: buildRequest('delete', '/api/v1/admin/places/{place_id}', {
      path: {place_id: id},
    }),
    description: i18n.t('adminPlaces:writes.delete', {name}),
  }),
);

const listUpdates = [
  onWrite(savePlaceWrite, (places: PlaceSummary[], {place}) =>
    upsertById(places, place),
  ),
  onWrite(deletePlaceWrite, (places: PlaceSummary[], {id}) =>
    omitById(places, id),
  ),
];

const detailUpdates = [
  onWrite(savePlaceWrite, (savedPlace: PlaceDetail, {place}) =>
    place.id === savedPlace.id ? place : savedPlace,
  ),
];

/** Matches `searchText` on the phone, so that it also finds unsent places and works offline. */
export function useAdminPlaces(
  searchText: string,
): CursorQueryResult<PlaceSummary> {
  const query = useCursorQuery(
    {
      queryKey: placeKeys.list(),
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/places', {query: {cursor}, signal}),
      staleTime: 0,
    },
    listUpdates,
  );
  const {fetchNextPage, isFetching} = query;
  const needsNextPage =
    searchText !== '' && query.hasNextPage && !query.isError;
  const places = query.data?.filter(({name, district}) =>
    matchesQuery(`${name} ${district}`, searchText),
  );

  useEffect(() => {
    if (needsNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [needsNextPage, isFetching, query.data?.length, fetchNextPage]);

  const isSearching = needsNextPage && places?.length === 0;
  return {
    ...query,
    data: isSearching ? undefined : places,
  } as CursorQueryResult<PlaceSummary>;
}

/** A place as its editor last saved it, also when the server has yet to receive it. */
export function useAdminPlace(placeId: string) {
  const query = usePlace(placeId, {staleTime: 0});
  const savedPlace = useOptimisticData(
    query,
    placeKeys.detail(placeId),
    detailUpdates,
  );
  const pendingInput = usePendingInputs(savePlaceWrite)
    .filter(({place}) => place.id === placeId)
    .pop();
  return {...query, data: savedPlace ?? pendingInput?.place};
}

export const useDeletePlace = () => useQueuedWrite(deletePlaceWrite);
