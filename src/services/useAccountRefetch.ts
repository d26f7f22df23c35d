import {useEffect} from 'react';

import {useAccountId} from '../store/sessionSlice';
import {queryClient} from './queryClient';

/**
 * Refetches the queries that a change of account has reset. Call it above every
 * screen: its effect then runs after theirs, which disable a member's queries.
 */
export function useAccountRefetch(): void {
  const accountId = useAccountId();
  useEffect(() => {
    queryClient.refetchQueries(
      {type: 'active', predicate: query => query.state.status === 'pending'},
      {cancelRefetch: false},
    );
  }, [accountId]);
}
