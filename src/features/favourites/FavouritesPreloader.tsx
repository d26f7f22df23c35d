import {useFavourites} from '../../api/favourites';

/** Keeps the member's favourites cached, so that they open offline without an earlier visit. */
export function FavouritesPreloader() {
  useFavourites();
  return null;
}
