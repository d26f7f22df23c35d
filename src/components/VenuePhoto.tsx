import type {Schemas} from '../api/client';
import {categoryVisuals} from '../theme/visuals';
import {Photo} from './Photo';

interface VenuePhotoProps {
  venue: Pick<Schemas['VenueReference'], 'cover' | 'category'>;
  size?: number;
}

/** The venue's cover as a thumbnail, or its category's icon. */
export function VenuePhoto({venue, size = 44}: VenuePhotoProps) {
  return (
    <Photo
      image={venue.cover}
      visual={categoryVisuals[venue.category]}
      size={size}
    />
  );
}
