import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';
import {getTargetTitle, type Target, type TargetType} from './targets';
import {useCursorQuery} from './useCursorQuery';

export type FavouriteEntry = Schemas['FavouriteEntry'];
type FavouriteKey = Schemas['FavouriteKey'];

/** The whole entry is queued, so that the list shows a favourite added offline. */
interface SetFavouriteInput {
  entry: FavouriteEntry;
  isFavourite: boolean;
}

export const favouriteKeys = {
  all: ['favourites'] as const,
  keys: ['favourites', 'keys'] as const,
  list: (type?: TargetType) => ['favourites', 'list', {type}] as const,
};

const setFavouriteWrite = defineWrite(
  'favourites.set',
  ({
    entry: {target_type, target_id, title},
    isFavourite,
  }: SetFavouriteInput) => ({
    request: buildRequest(
      isFavourite ? 'put' : 'delete',
      '/api/v1/me/favourites/{target_type}/{target_id}',
      {path: {target_type, target_id}},
    ),
    description: i18n.t(
      isFavourite ? 'favourites:writes.add' : 'favourites:writes.remove',
      {title},
    ),
    resourceKey: `favourite:${target_type}:${target_id}`,
    invalidates: [favouriteKeys.all],
  }),
);

function isSameTarget(first: FavouriteKey, second: FavouriteKey): boolean {
  return (
    first.target_type === second.target_type &&
    first.target_id === second.target_id
  );
}

function applyFavourite<Item extends FavouriteKey>(
  items: Item[],
  item: Item,
  isFavourite: boolean,
): Item[] {
  const otherItems = items.filter(other => !isSameTarget(other, item));
  return isFavourite ? [item, ...otherItems] : otherItems;
}

const keyUpdates = [
  onWrite(setFavouriteWrite, (keys: FavouriteKey[], {entry, isFavourite}) =>
    applyFavourite(keys, entry, isFavourite),
  ),
];

const listUpdates = [
  onWrite(setFavouriteWrite, (entries: FavouriteEntry[], input) =>
    applyFavourite(entries, input.entry, input.isFavourite),
  ),
];

export function buildFavouriteEntry(target: Target): FavouriteEntry {
  return {
    target_type: target.type,
    target_id: target.summary.id,
    title: getTargetTitle(target),
    target,
  };
}

export function useFavourites(type?: TargetType) {
  const query = useCursorQuery(
    {
      queryKey: favouriteKeys.list(type),
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/me/favourites', {
          query: {target_type: type, cursor},
          signal,
        }),
      enabled: useIsMember(),
      meta: {persistence: 'priority'},
    },
    listUpdates,
  );
  // Queued writes of every type apply to every list.
  const data = query.data?.filter(entry => !type || entry.target_type === type);
  return {...query, data};
}

/** False for a guest. */
export function useIsFavourite(key: FavouriteKey): boolean {
  const {data: keys} = useOptimisticQuery(
    {
      queryKey: favouriteKeys.keys,
      queryFn: async ({signal}) =>
        (await api.get('/api/v1/me/favourite-keys', {signal})).keys,
      enabled: useIsMember(),
      meta: {persistence: 'priority'},
    },
    keyUpdates,
  );
  return keys?.some(other => isSameTarget(other, key)) ?? false;
}

export function useSetFavourite() {
  return useQueuedWrite(setFavouriteWrite);
}
