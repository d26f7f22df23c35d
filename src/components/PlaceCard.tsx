import type {PlaceSummary} from '../api/places';
import {placeKindVisuals} from '../theme/visuals';
import {type CardOptions, MediaCard} from './MediaCard';
import {OpenStatus} from './OpenStatus';
import {PlaceFacts} from './PlaceFacts';
import {Text} from './Text';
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
      <Text variant="cardTitle" numberOfLines={2}>
        {place.name}
      </Text>
      <PlaceFacts place={place} />
      <OpenStatus hours={place.opening_hours} />
    </MediaCard>
  );
}
