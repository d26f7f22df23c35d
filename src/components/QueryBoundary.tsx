import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorStatus} from '../services/ApiError';
import {useIsOnline} from '../services/connectivity';
import {REQUEST_TIMEOUT_MS} from '../services/httpClient';
import {useApiErrors} from '../services/useApiErrors';
import {useIsMember} from '../store/sessionSlice';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {SignInPrompt} from './SignInPrompt';
import {SkeletonList} from './Skeleton';
import {type RefetchableQuery, useRefetchOnReturn} from './useRefetchOnReturn';

interface BoundaryQuery<Data> extends RefetchableQuery {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  isEnabled?: boolean;
}

interface QueryBoundaryProps<Data> {
  query: BoundaryQuery<Data>;
  /** Default: a list of placeholder rows. */
  skeleton?: ReactNode;
  /** Offered when the server answers 404. */
  missingAction?: {label: string; onPress: () => void};
  /** Replaces the default text of the offline state. */
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/**
 * Renders `children` once the query has data, and its loading, offline, error,
 * denied or signed-out state until then. Cached data outlives a failed refetch,
 * unless the server answers that it is gone or no longer the member's to see.
 */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  missingAction,
  offlineMessage,
  children,
}: QueryBoundaryProps<Data>) {
  const {t} = useTranslation('app');
  const isMember = useIsMember();
  const {data, error} = query;
  useRefetchOnReturn(query);

  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        tone="neutral"
        title={t('query.missingTitle')}
        message={t('query.missingMessage')}
        action={missingAction}
      />
    );
  }
  if (hasErrorStatus(error, 403)) {
    return <DeniedState error={error} />;
  }
  if (data !== undefined) {
    return children(data);
  }
  if (!isMember && (query.isEnabled === false || hasErrorStatus(error, 401))) {
    return <SignInPrompt />;
  }
  if (error && !query.isFetching) {
    return (
      <FailedState
        error={error}
        offlineMessage={offlineMessage}
        onRetry={() => query.refetch()}
      />
    );
  }
  return (
    <LoadingState onRetry={() => query.refetch()}>{skeleton}</LoadingState>
  );
}

function DeniedState({error}: {error: Error | null}) {
  const {t} = useTranslation('app');
  const {getErrorMessage} = useApiErrors();
  return (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title={t('query.deniedTitle')}
      message={getErrorMessage(error)}
    />
  );
}

interface FailedStateProps {
  error: Error;
  offlineMessage?: string;
  onRetry: () => void;
}

function FailedState({error, offlineMessage, onRetry}: FailedStateProps) {
  const {t} = useTranslation('app');
  const {getErrorMessage} = useApiErrors();
  return useIsOnline() ? (
    <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
  ) : (
    <ErrorState
      icon="cloud-off-outline"
      title={t('query.offlineTitle')}
      message={offlineMessage ?? t('query.offlineMessage')}
      onRetry={onRetry}
    />
  );
}

interface LoadingStateProps {
  onRetry: () => void;
  children: ReactNode;
}

/** Offers a retry when the attempts of one fetch together exceed the request timeout. */
function LoadingState({onRetry, children}: LoadingStateProps) {
  const {t} = useTranslation('app');
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  if (!isSlow) {
    return children;
  }
  return (
    <ErrorState
      icon="timer-sand"
      title={t('query.slowTitle')}
      message={t('query.slowMessage')}
      onRetry={() => {
        setIsSlow(false);
        onRetry();
      }}
    />
  );
}
