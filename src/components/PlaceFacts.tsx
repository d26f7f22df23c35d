import {useTranslation} from 'react-i18next';
import type {PlaceSummary} from '../api/places';
import {RatedFacts} from './RatedFacts';

interface PlaceFactsProps {
  place: PlaceSummary;
  /** Shown in place of the district. */
  distanceMeters?: number;
}

/** One line such as "★ 4.7 (128) · Museum · 350 m". */
export function PlaceFacts({place, distanceMeters}: PlaceFactsProps) {
  const {t} = useTranslation();
  return (
    <RatedFacts
      subject={place}
      label={t(`placeKinds.${place.kind}`)}
      distanceMeters={distanceMeters}
    />
  );
}
