import type {UseQueryResult} from '@tanstack/react-query';

import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {omitById} from './listUpdates';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';

export type MyBusiness = Schemas['MyBusiness'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];

export const myBusinessKeys = {all: ['myBusinesses'] as const};

interface InvitationAnswer {
  invitation: ReceivedInvitation;
  answer: 'accept' | 'decline';
}

const answerInvitationWrite = defineWrite(
  'invitations.answer',
  ({invitation, answer}: InvitationAnswer) => {
    const path = {invitation_id: invitation.id};
    return {
      request:
        answer === 'accept'
          ? buildRequest(
              'post',
              '/api/v1/me/invitations/{invitation_id}/accept',
              {path},
            )
          : buildRequest('delete', '/api/v1/me/invitations/{invitation_id}', {
              path,
            }),
      description: i18n.t(`profile:invitation.writes.${answer}`, {
        name: invitation.business.name,
      }),
      resourceKey: `receivedInvitation:${invitation.id}`,
      invalidates: [myBusinessKeys.all],
    };
  },
);

export interface BusinessExit {
  businessId: string;
  name: string;
  /** `leave` ends the member's own membership; `withdraw` deletes the application. */
  kind: 'leave' | 'withdraw';
}

const exitBusinessWrite = defineWrite(
  'businesses.exit',
  ({businessId, name, kind}: BusinessExit) => ({
    request: buildRequest('post', `/api/v1/businesses/{business_id}/${kind}`, {
      path: {business_id: businessId},
    }),
    description: i18n.t(`businessConsole:${kind}.write`, {name}),
    resourceKey: `${kind}:${businessId}`,
    invalidates: [myBusinessKeys.all],
    // A retry after a lost response fails the membership check before its idempotency key is read.
    successCode: 'not_team_member',
  }),
);

const myBusinessUpdates = [
  onWrite(exitBusinessWrite, (data: Schemas['MyBusinesses'], {businessId}) => ({
    ...data,
    businesses: omitById(data.businesses, businessId),
  })),
  onWrite(
    answerInvitationWrite,
    (data: Schemas['MyBusinesses'], {invitation}) => ({
      ...data,
      invitations: omitById(data.invitations, invitation.id),
    }),
  ),
];

/** The member's businesses and the invitations that await an answer. */
export function useMyBusinesses(): UseQueryResult<Schemas['MyBusinesses']> {
  return useOptimisticQuery(
    {
      queryKey: myBusinessKeys.all,
      queryFn: ({signal}) => api.get('/api/v1/me/businesses', {signal}),
      enabled: useIsMember(),
      // Invitations and approvals come from other people at any time.
      staleTime: 0,
      meta: {persistence: 'priority'},
    },
    myBusinessUpdates,
  );
}

export function useMyBusiness(
  businessId: string | null,
): MyBusiness | undefined {
  return useMyBusinesses().data?.businesses.find(({id}) => id === businessId);
}

export const useAnswerInvitation = () => useQueuedWrite(answerInvitationWrite);
export const useExitBusiness = () => useQueuedWrite(exitBusinessWrite);
