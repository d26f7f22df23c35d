import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/client';
import {ListRow} from './ListRow';
import {useOpenTarget} from './useOpenTarget';
import {VenuePhoto} from './VenuePhoto';

interface VenueLinkProps {
  venue: Schemas['VenueReference'];
  /** Default: the venue's category. */
  subtitle?: string;
}

/** A `ListGroup` row that opens a venue. */
export function VenueLink({venue, subtitle}: VenueLinkProps) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  return (
    <ListRow
      leading={<VenuePhoto venue={venue} size={36} />}
      title={venue.name}
      subtitle={subtitle ?? t(`categories.${venue.category}`)}
      onPress={() => openTarget('venue', venue.id)}
    />
  );
}
