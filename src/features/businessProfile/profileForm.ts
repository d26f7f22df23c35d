import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {BusinessProfile} from '../../api/businesses';
import {formPhotoSchema} from '../../api/uploads';
import {locationSchema} from '../../components/form/LocationField';
import {openingHoursSchema} from '../../components/form/OpeningHoursField';
import {i18n} from '../../i18n/i18n';
import {BUSINESS_CATEGORIES} from '../../theme/visuals';
import {EMPTY_OPENING_HOURS} from '../../utils/openingHours';
import {formatPhoneNumber, parsePhoneNumber} from '../../utils/phoneNumbers';

export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 10;

const optionalPhoneSchema = z
  .string()
  .trim()
  .transform(text => text && parsePhoneNumber(text))
  .pipe(
    z.string({error: () => i18n.t('businessProfile:errors.invalid_phone')}),
  );

export const profileSchema = z.object({
  name: z.string().trim().min(1).max(80),
  category: z.enum(BUSINESS_CATEGORIES),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
  phone: optionalPhoneSchema,
  messaging_number: optionalPhoneSchema,
  location: locationSchema,
  address: z.string().trim().min(1).max(200),
  district: z.string().trim().max(60),
  opening_hours: openingHoursSchema,
  photos: z.array(formPhotoSchema).max(MAX_PHOTO_COUNT),
});

type ProfileValues = z.input<typeof profileSchema>;
export type ValidProfileValues = z.output<typeof profileSchema>;
export type ProfileForm = UseFormReturn<
  ProfileValues,
  unknown,
  ValidProfileValues
>;

export const PROFILE_SECTIONS = [
  'details',
  'location',
  'hours',
  'photos',
] as const;
export type ProfileSection = (typeof PROFILE_SECTIONS)[number];

export const fieldsBySection: Record<ProfileSection, (keyof ProfileValues)[]> =
  {
    details: ['name', 'category', 'description', 'phone', 'messaging_number'],
    location: ['location', 'address', 'district'],
    hours: ['opening_hours'],
    photos: ['photos'],
  };

export const EMPTY_PROFILE_VALUES: Partial<ProfileValues> = {
  name: '',
  description: '',
  phone: '',
  messaging_number: '',
  location: null,
  address: '',
  district: '',
  opening_hours: EMPTY_OPENING_HOURS,
  photos: [],
};

export function buildProfileValues(profile: BusinessProfile): ProfileValues {
  return {
    name: profile.name,
    category: profile.category,
    description: profile.description,
    phone: formatPhoneNumber(profile.phone),
    messaging_number: formatPhoneNumber(profile.messaging_number),
    location: {lat: profile.lat, lng: profile.lng},
    address: profile.address,
    district: profile.district,
    opening_hours: profile.opening_hours,
    photos: profile.photos,
  };
}

export function buildProfile({
  location,
  ...fields
}: ValidProfileValues): BusinessProfile {
  return {...fields, ...location};
}
