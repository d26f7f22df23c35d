import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {PlaceDetail} from '../../api/adminPlaces';
import {formPhotoSchema} from '../../api/uploads';
import {locationSchema} from '../../components/form/LocationField';
import {openingHoursSchema} from '../../components/form/OpeningHoursField';
import {PLACE_KINDS} from '../../theme/visuals';
import {EMPTY_OPENING_HOURS} from '../../utils/openingHours';

export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_VISIT_INFO_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 10;

export const placeSchema = z.object({
  name: z.string().trim().min(1).max(80),
  kind: z.enum(PLACE_KINDS),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
  photos: z.array(formPhotoSchema).max(MAX_PHOTO_COUNT),
  location: locationSchema,
  address: z.string().trim().max(200),
  district: z.string().trim().max(60),
  opening_hours: openingHoursSchema,
  visit_info: z.string().trim().max(MAX_VISIT_INFO_LENGTH),
});

type PlaceValues = z.input<typeof placeSchema>;
export type ValidPlaceValues = z.output<typeof placeSchema>;
export type PlaceControl = Control<PlaceValues, unknown, ValidPlaceValues>;

export function buildPlaceValues(place?: PlaceDetail): Partial<PlaceValues> {
  return {
    name: place?.name ?? '',
    kind: place?.kind,
    description: place?.description ?? '',
    photos: place?.photos ?? [],
    location: place ? {lat: place.lat, lng: place.lng} : null,
    address: place?.address ?? '',
    district: place?.district ?? '',
    opening_hours: place?.opening_hours ?? EMPTY_OPENING_HOURS,
    visit_info: place?.visit_info ?? '',
  };
}
