import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { moderationApi } from '../../services/api/moderationApi';
import { useInvalidate } from '../useInvalidate';

/** Returns the console's counts. They are refetched with each queue, so the two agree. */
export function useModerationOverview() {
  const isQueueFetching = useIsFetching({ queryKey: ['moderation', 'queue'] }) > 0;
  const { data: overview, refetch } = useQuery({
    queryKey: ['moderation', 'overview'],
    queryFn: () => moderationApi.getOverview(),
  });
  useEffect(() => {
    if (isQueueFetching) void refetch({ cancelRefetch: false });
  }, [isQueueFetching, refetch]);
  return overview;
}

/** Returns a function that refetches everything that a moderator's decision can change. */
export function useInvalidateModeratedContent() {
  return useInvalidate('moderation', 'housing', 'listings', 'members', 'requests');
}
