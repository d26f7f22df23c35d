import {useMemo} from 'react';
import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {adminConsoleKeys} from './adminConsole';
import {
  applyProfileEdit,
  buildProfileBody,
  type BusinessStatus,
  type NewBusiness,
  type ProfileEdit,
} from './businesses';
import {api, buildRequest, type Schemas} from './client';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';
import {omitInvitation, type SentInvitation, type Team} from './team';
import {useCursorQuery} from './useCursorQuery';

export type AdminBusiness = Omit<
  Schemas['AdminBusinessDetail'],
  'owner_invitations'
> & {owner_invitations: Team['invitations']};
export type AdminBusinessSummary = Schemas['AdminBusinessSummary'];

interface StatusDecision {
  businessId: string;
  name: string;
  status: Exclude<BusinessStatus, 'pending'>;
  reason: string;
}

export const adminBusinessKeys = {
  all: ['adminBusinesses'] as const,
  lists: ['adminBusinesses', 'list'] as const,
  detail: (businessId: string) => ['adminBusinesses', businessId] as const,
};

function buildDecisionRequest({businessId, status, reason}: StatusDecision) {
  const path = {business_id: businessId};
  switch (status) {
    case 'approved':
      return buildRequest(
        'post',
        '/api/v1/admin/businesses/{business_id}/approve',
        {path},
      );
    case 'rejected':
      return buildRequest(
        'post',
        '/api/v1/admin/businesses/{business_id}/reject',
        {path, body: {reason}},
      );
    case 'suspended':
      return buildRequest(
        'post',
        '/api/v1/admin/businesses/{business_id}/suspend',
        {path, body: {reason}},
      );
  }
}

export const decideWrite = defineWrite(
  'adminBusinesses.decide',
  (decision: StatusDecision) => ({
    request: buildDecisionRequest(decision),
    description: i18n.t(`adminBusinesses:decided.${decision.status}`, {
      name: decision.name,
    }),
    resourceKey: `businessStatus:${decision.businessId}`,
    invalidates: [
      adminBusinessKeys.lists,
      adminBusinessKeys.detail(decision.businessId),
      adminConsoleKeys.summary,
    ],
  }),
);

export const addVenueWrite = defineWrite(
  'adminBusinesses.add',
  ({businessId, profile}: NewBusiness) => ({
    request: buildRequest('post', '/api/v1/admin/businesses', {
      body: {...buildProfileBody(profile), id: businessId},
    }),
    description: i18n.t('adminBusinesses:writes.add', {name: profile.name}),
    resourceKey: `business:${businessId}`,
    invalidates: [adminBusinessKeys.lists],
    photos: profile.photos,
  }),
);

export const editVenueWrite = defineWrite(
  'adminBusinesses.edit',
  ({businessId, profile, version}: ProfileEdit) => ({
    request: buildRequest('put', '/api/v1/admin/businesses/{business_id}', {
      path: {business_id: businessId},
      body: {...buildProfileBody(profile), base_version: version},
    }),
    description: i18n.t('businessProfile:writes.save', {name: profile.name}),
    resourceKey: `business:${businessId}`,
    invalidates: [
      adminBusinessKeys.lists,
      adminBusinessKeys.detail(businessId),
    ],
    photos: profile.photos,
  }),
);

export const assignOwnerWrite = defineWrite(
  'adminBusinesses.assignOwner',
  ({businessId, email}: {businessId: string; email: string}) => ({
    request: buildRequest(
      'post',
      '/api/v1/admin/businesses/{business_id}/owners',
      {
        path: {business_id: businessId},
        body: {email},
      },
    ),
    description: i18n.t('team:writes.invite', {email}),
    resourceKey: `invitation:${businessId}:${email}`,
    invalidates: [adminBusinessKeys.detail(businessId)],
  }),
);

const revokeOwnerInvitationWrite = defineWrite(
  'adminBusinesses.revokeInvitation',
  ({businessId, id, email}: SentInvitation & {businessId: string}) => ({
    request: buildRequest(
      'delete',
      '/api/v1/admin/businesses/{business_id}/invitations/{invitation_id}',
      {path: {business_id: businessId, invitation_id: id}},
    ),
    description: i18n.t('team:writes.revoke', {email}),
    resourceKey: `invitation:${businessId}:${email}`,
    invalidates: [adminBusinessKeys.detail(businessId)],
  }),
);

const detailUpdates = [
  onWrite(editVenueWrite, applyProfileEdit<AdminBusiness>),
  onWrite(decideWrite, (business: AdminBusiness, {status, reason}) => ({
    ...business,
    status,
    status_reason: reason,
  })),
  onWrite(assignOwnerWrite, (business: AdminBusiness, {email}) => ({
    ...business,
    owner_invitations: [
      ...omitInvitation(business.owner_invitations, email),
      {email, role: 'owner' as const},
    ],
  })),
  onWrite(revokeOwnerInvitationWrite, (business: AdminBusiness, {email}) => ({
    ...business,
    owner_invitations: omitInvitation(business.owner_invitations, email),
  })),
];

export function useAdminBusinesses(status: BusinessStatus, query: string) {
  const updates = useMemo(
    () => [
      onWrite(decideWrite, (businesses: AdminBusinessSummary[], decision) =>
        businesses.filter(
          ({id}) => id !== decision.businessId || decision.status === status,
        ),
      ),
    ],
    [status],
  );
  return useCursorQuery(
    {
      queryKey: [...adminBusinessKeys.lists, status, query],
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/admin/businesses', {
          query: {status, q: query, cursor},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
      meta: query ? {persistence: 'never'} : undefined,
    },
    updates,
  );
}

export function useAdminBusiness(businessId: string) {
  return useOptimisticQuery<AdminBusiness>(
    {
      queryKey: adminBusinessKeys.detail(businessId),
      queryFn: ({signal}) =>
        api.get('/api/v1/admin/businesses/{business_id}', {
          path: {business_id: businessId},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    detailUpdates,
  );
}

export const useDecideBusiness = () => useQueuedWrite(decideWrite);
export const useAssignOwner = () => useQueuedWrite(assignOwnerWrite);
export const useRevokeOwnerInvitation = () =>
  useQueuedWrite(revokeOwnerInvitationWrite);
