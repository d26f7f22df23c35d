import {useQuery} from '@tanstack/react-query';
import {i18n} from '../i18n/i18n';
import {useAppSelector} from '../store/hooks';
import {useIsMember} from '../store/sessionSlice';
import type {QueuedWrite} from '../store/writeQueueSlice';
import {api, buildRequest, type Schemas} from './client';
import {myBusinessKeys, useMyBusiness} from './myBusinesses';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  usePendingInputs,
  useQueuedWrite,
} from './queuedWrites';
import type {FormPhoto} from './uploads';

export type BusinessDetail = Schemas['BusinessDetail'];
export type BusinessStatus = BusinessDetail['status'];
export type ConsoleSummary = Schemas['ConsoleSummary'];

/** The part of a business that its profile form sets. */
export type BusinessProfile = Omit<
  Schemas['BusinessEditRequest'],
  'base_version' | 'photo_ids'
> & {
  photos: FormPhoto[];
};

export interface NewBusiness {
  businessId: string;
  profile: BusinessProfile;
}

export interface ProfileEdit extends NewBusiness {
  version: number;
}

const SUMMARY_REFRESH_INTERVAL_MS = 30_000;

export const businessKeys = {
  profile: (businessId: string) => ['business', businessId, 'profile'] as const,
  summary: (businessId: string) => ['business', businessId, 'summary'] as const,
};

export function buildProfileBody({photos, ...fields}: BusinessProfile) {
  return {...fields, photo_ids: photos.map(photo => photo.id)};
}

export function applyProfileEdit<Business extends BusinessDetail>(
  business: Business,
  {businessId, profile}: ProfileEdit,
): Business {
  return business.id === businessId
    ? {...business, ...profile, cover: profile.photos[0] ?? null}
    : business;
}

export const registerWrite = defineWrite(
  'businesses.register',
  ({businessId, profile}: NewBusiness) => ({
    request: buildRequest('post', '/api/v1/me/businesses', {
      body: {...buildProfileBody(profile), id: businessId},
    }),
    description: i18n.t('businessProfile:writes.register', {
      name: profile.name,
    }),
    resourceKey: `business:${businessId}`,
    invalidates: [myBusinessKeys.all],
    photos: profile.photos,
  }),
);

export const saveProfileWrite = defineWrite(
  'businesses.saveProfile',
  ({businessId, profile, version}: ProfileEdit) => ({
    request: buildRequest('put', '/api/v1/businesses/{business_id}/profile', {
      path: {business_id: businessId},
      body: {...buildProfileBody(profile), base_version: version},
    }),
    description: i18n.t('businessProfile:writes.save', {name: profile.name}),
    resourceKey: `business:${businessId}`,
    invalidates: [
      businessKeys.profile(businessId),
      businessKeys.summary(businessId),
      myBusinessKeys.all,
    ],
    photos: profile.photos,
  }),
);

const resubmitWrite = defineWrite(
  'businesses.resubmit',
  ({id, name}: {id: string; name: string}) => ({
    request: buildRequest('post', '/api/v1/businesses/{business_id}/resubmit', {
      path: {business_id: id},
    }),
    description: i18n.t('businessProfile:writes.register', {name}),
    resourceKey: `businessStatus:${id}`,
    dependsOn: [`business:${id}`],
    invalidates: [myBusinessKeys.all],
  }),
);

const profileUpdates = [
  onWrite(saveProfileWrite, applyProfileEdit<BusinessDetail>),
];

/** The name of one of the member's businesses, for a console screen's subtitle. */
export function useBusinessName(businessId: string): string | undefined {
  return useMyBusiness(businessId)?.name;
}

export function useBusinessProfile(businessId: string) {
  return useOptimisticQuery(
    {
      queryKey: businessKeys.profile(businessId),
      queryFn: ({signal}) =>
        api.get('/api/v1/businesses/{business_id}/profile', {
          path: {business_id: businessId},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    profileUpdates,
  );
}

/** Every console screen can change the summary, so it refetches whenever `isFocused` turns true. */
export function useConsoleSummary(businessId: string, isFocused: boolean) {
  return useQuery({
    queryKey: businessKeys.summary(businessId),
    queryFn: ({signal}) =>
      api.get('/api/v1/businesses/{business_id}/summary', {
        path: {business_id: businessId},
        signal,
      }),
    enabled: isFocused,
    staleTime: 0,
    refetchInterval: SUMMARY_REFRESH_INTERVAL_MS,
  });
}

export const useResubmitBusiness = () => useQueuedWrite(resubmitWrite);
export const useIsResubmitting = (businessId: string) =>
  usePendingInputs(resubmitWrite).some(({id}) => id === businessId);

/** The registration's write, until it has left the queue. */
export function useRegistrationWrite(
  businessId: string,
): QueuedWrite | undefined {
  return useAppSelector(state =>
    state.writeQueue.writes.find(
      ({type, resourceKey}) =>
        type === registerWrite.type && resourceKey === `business:${businessId}`,
    ),
  );
}
