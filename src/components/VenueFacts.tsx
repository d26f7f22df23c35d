import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/client';
import {useFormatters} from '../i18n/useFormatters';
import {Icon} from './Icon';
import {Text} from './Text';

interface VenueFactsProps {
  venue: Schemas['VenueSummary'];
  /** Shown in place of the district. */
  distanceMeters?: number;
  numberOfLines?: number;
}

/** One line such as "★ 4.7 (128) · Café · 350 m". */
export function VenueFacts({
  venue,
  distanceMeters,
  numberOfLines,
}: VenueFactsProps) {
  const {t} = useTranslation();
  const {formatDistance, formatNumber} = useFormatters();
  const position =
    distanceMeters === undefined
      ? venue.district
      : formatDistance(distanceMeters);

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
      {venue.rating_average !== null && (
        <>
          <Icon name="star" size={13} color="star" />
          <Text variant="caption" weight="bold">
            {` ${formatNumber(venue.rating_average, 1)}`}
          </Text>
          {` (${formatNumber(venue.rating_count)}) · `}
        </>
      )}
      {[t(`categories.${venue.category}`), position]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
}
