import type {Schemas} from '../api/client';
import {useFormatters} from '../i18n/useFormatters';
import {FactLine} from './FactLine';

interface RatedFactsProps {
  subject: Pick<
    Schemas['VenueSummary'],
    'rating_average' | 'rating_count' | 'district'
  >;
  /** The category or kind. */
  label: string;
  /** Shown in place of the district. */
  distanceMeters?: number;
}

/** The rating, `label` and position of a venue or a place. */
export function RatedFacts({subject, label, distanceMeters}: RatedFactsProps) {
  const {formatDistance} = useFormatters();
  const positionText =
    distanceMeters === undefined
      ? subject.district
      : formatDistance(distanceMeters);

  return (
    <FactLine
      ratingAverage={subject.rating_average}
      ratingCount={subject.rating_count}
      facts={[label, positionText]}
    />
  );
}
