import type {Schemas} from '../api/client';
import {useFormatters} from '../i18n/useFormatters';
import {Icon} from './Icon';
import {Text} from './Text';

interface RatedFactsProps {
  subject: Pick<
    Schemas['VenueSummary'],
    'rating_average' | 'rating_count' | 'district'
  >;
  /** The category or kind. */
  label: string;
  distanceMeters?: number;
  numberOfLines?: number;
}

/** The rating, `label` and position of a venue or a place, on one line. */
export function RatedFacts({
  subject,
  label,
  distanceMeters,
  numberOfLines,
}: RatedFactsProps) {
  const {formatDistance, formatNumber} = useFormatters();
  const position =
    distanceMeters === undefined
      ? subject.district
      : formatDistance(distanceMeters);

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
      {subject.rating_average !== null && (
        <>
          <Icon name="star" size={13} color="star" />
          <Text variant="caption" weight="bold">
            {` ${formatNumber(subject.rating_average, 1)}`}
          </Text>
          {` (${formatNumber(subject.rating_count)}) · `}
        </>
      )}
      {[label, position].filter(Boolean).join(' · ')}
    </Text>
  );
}
