import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {businessKeys} from './businesses';
import {api, buildRequest, type Schemas} from './client';
import {myBusinessKeys, useMyBusinesses} from './myBusinesses';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  usePendingInputs,
  useQueuedWrite,
} from './queuedWrites';

export type TeamMember = Schemas['TeamMember'];
export type TeamRole = TeamMember['role'];
export type SentInvitation = Schemas['SentInvitation'];
/** An invitation has no ID while it waits in the write queue. */
export type QueuedInvitation = Pick<SentInvitation, 'email' | 'role'>;

export interface Team {
  members: TeamMember[];
  invitations: (SentInvitation | QueuedInvitation)[];
}

type ForBusiness<Input> = Input & {businessId: string};

const getTeamKey = (businessId: string) =>
  ['business', businessId, 'team'] as const;

export const inviteWrite = defineWrite(
  'team.invite',
  ({businessId, email, role}: ForBusiness<QueuedInvitation>) => ({
    request: buildRequest(
      'post',
      '/api/v1/businesses/{business_id}/invitations',
      {
        path: {business_id: businessId},
        body: {email, role},
      },
    ),
    description: i18n.t('team:writes.invite', {email}),
    resourceKey: `invitation:${businessId}:${email}`,
    invalidates: [getTeamKey(businessId), businessKeys.summary(businessId)],
  }),
);

const revokeWrite = defineWrite(
  'team.revokeInvitation',
  ({businessId, id, email}: ForBusiness<SentInvitation>) => ({
    request: buildRequest(
      'delete',
      '/api/v1/businesses/{business_id}/invitations/{invitation_id}',
      {
        path: {business_id: businessId, invitation_id: id},
      },
    ),
    description: i18n.t('team:writes.revoke', {email}),
    resourceKey: `invitation:${businessId}:${email}`,
    invalidates: [getTeamKey(businessId)],
  }),
);

const changeRoleWrite = defineWrite(
  'team.changeRole',
  ({businessId, id, role, display_name: name}: ForBusiness<TeamMember>) => ({
    request: buildRequest(
      'put',
      '/api/v1/businesses/{business_id}/team/{membership_id}',
      {
        path: {business_id: businessId, membership_id: id},
        body: {role},
      },
    ),
    description: i18n.t('team:writes.changeRole', {name}),
    resourceKey: `membership:${id}`,
    invalidates: [getTeamKey(businessId), myBusinessKeys.all],
  }),
);

const removeWrite = defineWrite(
  'team.removeMember',
  ({businessId, id, display_name: name}: ForBusiness<TeamMember>) => ({
    request: buildRequest(
      'delete',
      '/api/v1/businesses/{business_id}/team/{membership_id}',
      {
        path: {business_id: businessId, membership_id: id},
      },
    ),
    description: i18n.t('team:writes.remove', {name}),
    resourceKey: `membership:${id}`,
    invalidates: [getTeamKey(businessId)],
  }),
);

export function omitInvitation(
  invitations: Team['invitations'],
  email: string,
): Team['invitations'] {
  return invitations.filter(invitation => invitation.email !== email);
}

const teamUpdates = [
  onWrite(inviteWrite, (team: Team, {email, role}) => ({
    ...team,
    invitations: [...omitInvitation(team.invitations, email), {email, role}],
  })),
  onWrite(revokeWrite, (team: Team, {email}) => ({
    ...team,
    invitations: omitInvitation(team.invitations, email),
  })),
  onWrite(changeRoleWrite, (team: Team, {id, role}) => ({
    ...team,
    members: team.members.map(member =>
      member.id === id ? {...member, role} : member,
    ),
  })),
  onWrite(removeWrite, (team: Team, {id}) => ({
    ...team,
    members: team.members.filter(member => member.id !== id),
  })),
];

export function useTeam(businessId: string) {
  return useOptimisticQuery<Team>(
    {
      queryKey: getTeamKey(businessId),
      queryFn: ({signal}) =>
        api.get('/api/v1/businesses/{business_id}/team', {
          path: {business_id: businessId},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    teamUpdates,
  );
}

export const useInviteMember = () => useQueuedWrite(inviteWrite);
export const useRevokeInvitation = () => useQueuedWrite(revokeWrite);
export const useChangeMemberRole = () => useQueuedWrite(changeRoleWrite);
export const useRemoveMember = () => useQueuedWrite(removeWrite);

/** Whether the business has no other owner, counting a promotion that waits in the queue. */
export function useIsLastOwner(businessId: string): boolean {
  const solelyOwnedIds = useMyBusinesses().data?.solely_owned_ids ?? [];
  const hasQueuedPromotion = usePendingInputs(changeRoleWrite).some(
    member => member.businessId === businessId && member.role === 'owner',
  );
  return solelyOwnedIds.includes(businessId) && !hasQueuedPromotion;
}
