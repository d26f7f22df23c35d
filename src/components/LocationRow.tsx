import type {LocationTarget} from '../api/nearby';
import type {RowOptions} from './MediaRow';
import {PlaceRow} from './PlaceRow';
import {VenueRow} from './VenueRow';
import type {Coordinates} from '../platform/types';
import {getDistanceMeters} from '../utils/distance';

interface LocationRowProps extends RowOptions {
  target: LocationTarget;
  /** Without it the row shows the district instead of a distance. */
  position: Coordinates | null;
}

export function LocationRow({target, position, ...options}: LocationRowProps) {
  const distanceMeters = position
    ? getDistanceMeters(position, target.summary)
    : undefined;
  return target.type === 'venue' ? (
    <VenueRow
      venue={target.summary}
      distanceMeters={distanceMeters}
      {...options}
    />
  ) : (
    <PlaceRow
      place={target.summary}
      distanceMeters={distanceMeters}
      {...options}
    />
  );
}
