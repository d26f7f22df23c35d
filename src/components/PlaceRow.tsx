import type {PlaceSummary} from '../api/places';
import {placeKindVisuals} from '../theme/visuals';
import {CardTitle} from './CardTitle';
import {MediaRow, type RowOptions} from './MediaRow';
import {OpenStatus} from './OpenStatus';
import {PlaceFacts} from './PlaceFacts';
import {useOpenTarget} from './useOpenTarget';

interface PlaceRowProps extends RowOptions {
  place: PlaceSummary;
  distanceMeters?: number;
}

export function PlaceRow({
  place,
  distanceMeters,
  onPress,
  ...options
}: PlaceRowProps) {
  const openTarget = useOpenTarget();
  return (
    <MediaRow
      {...options}
      image={place.cover}
      visual={placeKindVisuals[place.kind]}
      onPress={onPress ?? (() => openTarget('place', place.id))}
      texts={
        <>
          <CardTitle>{place.name}</CardTitle>
          <PlaceFacts place={place} distanceMeters={distanceMeters} />
          <OpenStatus hours={place.opening_hours} />
        </>
      }
    />
  );
}
