import { DAY_MS } from '@quadside/core/common';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRetryableError } from './requestError';

/** The first element of every query key. A write invalidates the scopes that it affects. */
export type QueryScope =
  | 'account'
  | 'campuses'
  | 'chat'
  | 'device'
  | 'housing'
  | 'listings'
  | 'members'
  | 'moderation'
  | 'notifications'
  | 'orders'
  | 'payments'
  | 'requests'
  | 'searches';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
  }
}

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;
const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(onError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // A write fails immediately when offline. A paused one could run much later, unexpectedly.
      mutations: { networkMode: 'always' },
    },
  });
}
