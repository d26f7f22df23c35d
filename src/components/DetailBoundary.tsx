import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {hasErrorStatus} from '../services/ApiError';
import {useTheme} from '../theme/ThemeProvider';
import {QueryBoundary} from './QueryBoundary';
import {Screen} from './Screen';
import {Skeleton, SkeletonList} from './Skeleton';
import {useDiscoverAction} from './useDiscoverAction';

interface DetailBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** The header until there is data. */
  title: string;
  /** Returns a `DetailLayout`. */
  children: (data: Data) => ReactNode;
}

/** `QueryBoundary` for a detail screen: its other states get a header with a back button. */
export function DetailBoundary<Data>({
  query,
  title,
  children,
}: DetailBoundaryProps<Data>) {
  const discoverAction = useDiscoverAction();
  if (query.data !== undefined && !hasErrorStatus(query.error, 404)) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryBoundary
        query={query}
        skeleton={<DetailSkeleton />}
        missingAction={discoverAction}>
        {children}
      </QueryBoundary>
    </Screen>
  );
}

function DetailSkeleton() {
  const {radii} = useTheme();
  return (
    <>
      <Skeleton height={200} radius={radii.hero} />
      <Skeleton width="75%" height={28} />
      <Skeleton width="45%" />
      <SkeletonList rowCount={2} />
    </>
  );
}
