import { useQueryClient } from '@tanstack/react-query';
import type { QueryScope } from '../services/queryClient';

/** Returns a function that marks `scopes` as stale and refetches their mounted queries. */
export function useInvalidate(...scopes: QueryScope[]): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const scope of scopes) void queryClient.invalidateQueries({ queryKey: [scope] });
  };
}

/** Returns a function that refetches every mounted query that failed, as several do in an outage. */
export function useRetryFailedQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
}
