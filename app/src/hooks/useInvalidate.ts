import { useQueryClient } from '@tanstack/react-query';
import type { QueryScope } from '../services/queryClient';

/** Returns a function that marks `scopes` as stale and refetches their mounted queries. */
export function useInvalidate(...scopes: QueryScope[]): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const scope of scopes) void queryClient.invalidateQueries({ queryKey: [scope] });
  };
}
