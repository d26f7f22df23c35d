import {getTargetTitle, type Target} from '../api/targets';
import {FavouriteButton} from './FavouriteButton';
import {ShareButton} from './ShareButton';

/** The floating Share and Favourite buttons of a detail screen. */
export function TargetActions({target}: {target: Target}) {
  return (
    <>
      <ShareButton
        title={getTargetTitle(target)}
        path={`/${target.type}s/${target.summary.id}`}
      />
      <FavouriteButton target={target} variant="surface" />
    </>
  );
}
