import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useIsMember} from '../store/sessionSlice';
import {api, type Schemas} from './client';

export type MyBusiness = Schemas['MyBusiness'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];

export const myBusinessKeys = {all: ['myBusinesses'] as const};

/** The member's businesses and the invitations that await an answer. */
export function useMyBusinesses(): UseQueryResult<Schemas['MyBusinesses']> {
  return useQuery({
    queryKey: myBusinessKeys.all,
    queryFn: ({signal}) => api.get('/api/v1/me/businesses', {signal}),
    enabled: useIsMember(),
    // Invitations and approvals come from other people at any time.
    staleTime: 0,
    meta: {persistence: 'priority'},
  });
}

export function useAnswerInvitation(
  invitationId: string,
): UseMutationResult<void, Error, 'accept' | 'decline'> {
  const queryClient = useQueryClient();
  const path = {invitation_id: invitationId};
  return useMutation({
    mutationFn: async answer => {
      await (answer === 'accept'
        ? api.post('/api/v1/me/invitations/{invitation_id}/accept', {path})
        : api.delete('/api/v1/me/invitations/{invitation_id}', {path}));
    },
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: myBusinessKeys.all}),
  });
}
