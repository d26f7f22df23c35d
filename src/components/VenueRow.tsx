import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/client';
import {categoryVisuals} from '../theme/visuals';
import {CardTitle} from './CardTitle';
import {MediaRow, type RowOptions} from './MediaRow';
import {OpenStatus} from './OpenStatus';
import {RatedFacts} from './RatedFacts';
import {useOpenTarget} from './useOpenTarget';

interface VenueRowProps extends RowOptions {
  venue: Schemas['VenueSummary'];
  /** Shown in place of the district. */
  distanceMeters?: number;
}

export function VenueRow({
  venue,
  distanceMeters,
  onPress,
  ...options
}: VenueRowProps) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  return (
    <MediaRow
      {...options}
      image={venue.cover}
      visual={categoryVisuals[venue.category]}
      onPress={onPress ?? (() => openTarget('venue', venue.id))}
      texts={
        <>
          <CardTitle>{venue.name}</CardTitle>
          <RatedFacts
            subject={venue}
            label={t(`categories.${venue.category}`)}
            distanceMeters={distanceMeters}
          />
          <OpenStatus hours={venue.opening_hours} />
        </>
      }
    />
  );
}
