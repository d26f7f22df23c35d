import type {PlaceSummary} from '../api/places';
import {placeKindVisuals} from '../theme/visuals';
import {CardTitle} from './CardTitle';
import {type CardOptions, MediaCard} from './MediaCard';
import {OpenStatus} from './OpenStatus';
import {PlaceFacts} from './PlaceFacts';
import {useOpenTarget} from './useOpenTarget';

interface PlaceCardProps extends CardOptions {
  place: PlaceSummary;
}

export function PlaceCard({place, onPress, style}: PlaceCardProps) {
  const openTarget = useOpenTarget();
  return (
    <MediaCard
      image={place.cover}
      visual={placeKindVisuals[place.kind]}
      onPress={onPress ?? (() => openTarget('place', place.id))}
      style={style}>
      <CardTitle>{place.name}</CardTitle>
      <PlaceFacts place={place} />
      <OpenStatus hours={place.opening_hours} />
    </MediaCard>
  );
}
