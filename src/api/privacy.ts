import {useMutation, useQuery} from '@tanstack/react-query';

import {signOut} from '../services/session';
import {runWithSocketClosed} from '../services/socketClient';
import {useIsMember} from '../store/sessionSlice';
import {api} from './client';

export function fetchAccountExportLink() {
  return api.get('/api/v1/me/export');
}

export function useDeletionRequirements() {
  return useQuery({
    queryKey: ['privacy', 'deletionRequirements'],
    queryFn: ({signal}) => api.get('/api/v1/me/deletion', {signal}),
    enabled: useIsMember(),
    staleTime: 0,
  });
}

/** Needs a connection. It also erases the account's data on this phone. */
export function useDeleteAccount() {
  return useMutation({
    mutationFn: () =>
      runWithSocketClosed(async () => {
        await api.post('/api/v1/me/deletion');
        await signOut({isAccountDeleted: true});
      }),
  });
}
