import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';

export interface RefetchableQuery {
  isStale?: boolean;
  refetch: (options?: {cancelRefetch: boolean}) => unknown;
}

/**
 * Refetches a stale `query` when its screen regains focus. A covered screen
 * stays mounted, so react-query's refetch on mount does not run for it.
 */
export function useRefetchOnReturn(query: RefetchableQuery): void {
  const navigation = useContext(NavigationContext);
  const refetchIfStale = useEffectEvent(() => {
    if (query.isStale) {
      query.refetch({cancelRefetch: false});
    }
  });

  useEffect(
    () => navigation?.addListener('focus', () => refetchIfStale()),
    [navigation],
  );
}
