import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRetryFailedQueries } from '../../hooks/useInvalidate';
import { getErrorMessage, hasErrorCode } from '../../services/requestError';
import { SkeletonRows } from './Skeleton';
import { StateMessage } from './StateMessage';

type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'>;

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** The loading, offline, not-found or error state of a query that has nothing to show. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }: QueryFallbackProps) {
  const retryFailedQueries = useRetryFailedQueries();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <StateMessage
        icon="eye-off-outline"
        tone="muted"
        title={getErrorMessage(query.error)}
        message="It may have been removed."
      />
    );
  }
  if (query.fetchStatus === 'paused') {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="warning"
        title="You're offline"
        message="This will load when you're connected again."
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return skeleton;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title="This didn't load"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: retryFailedQueries }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders `children` with the query's data. Cached data is dropped once the server reports 404. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined || hasErrorCode(query.error, 'not_found'))
    return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
