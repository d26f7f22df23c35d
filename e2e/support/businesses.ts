import type {ApiClient} from './ApiClient';

/** IDs of demo businesses. */
export const DEMO_CAFE_ID = 'koprubasi0000000';
export const PENDING_BUSINESS_ID = 'zeytin0000000000';

/** Registers a pending business for the member of `api` and returns its ID. */
export async function registerBusiness(
  api: ApiClient,
  name = 'Işık Fırını',
): Promise<string> {
  const {id} = await api.post('/me/businesses', {
    name,
    category: 'bakery',
    description: '',
    district: 'Odunpazarı',
    address: 'Şeyh Şemsettin Sokak 4',
    lat: 39.763,
    lng: 30.525,
    phone: '',
    messaging_number: '',
    opening_hours: {weekly: [], overrides: []},
    photo_ids: [],
  });
  return id;
}
