import type { ReviewInput } from '@quadside/core/reviews';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { reviewsApi } from '../../services/api/reviewsApi';
import { useInvalidate } from '../useInvalidate';
import { useServerEvent } from '../useSocket';

const getQueryKey = (orderId: string) => ['orders', 'reviews', orderId] as const;

export function useOrderReviews(orderId: string) {
  const query = useQuery({
    queryKey: getQueryKey(orderId),
    queryFn: () => reviewsApi.getOrderReviews({ params: { id: orderId } }),
    staleTime: 0,
  });
  useServerEvent('notification.new', ({ notification }) => {
    if (notification.target?.id === orderId) void query.refetch();
  });
  return query;
}

export function useCreateReview(orderId: string) {
  const queryClient = useQueryClient();
  const invalidateReviews = useInvalidate('members', 'orders');
  return useMutation({
    mutationFn: (body: ReviewInput) => reviewsApi.createReview({ params: { id: orderId }, body }),
    onSuccess: (reviews) => queryClient.setQueryData(getQueryKey(orderId), reviews),
    onSettled: invalidateReviews,
  });
}
