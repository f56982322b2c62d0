import type { ItemRequest, RequestInput, RequestScope } from '@quadside/core/requests';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestsApi } from '../../services/api/requestsApi';
import { useInvalidate } from '../useInvalidate';
import { usePagedQuery } from '../usePagedQuery';

const getRequestKey = (requestId: string) => ['requests', 'detail', requestId] as const;

export function useRequests(scope: RequestScope, text: string) {
  return usePagedQuery({
    queryKey: ['requests', 'list', scope, text],
    fetchPage: (cursor, signal) =>
      requestsApi.listRequests({ query: { scope, text, cursor }, signal }),
    keepPreviousItems: text !== '',
  });
}

export function useRequest(requestId: string, placeholder?: ItemRequest) {
  return useQuery({
    queryKey: getRequestKey(requestId),
    queryFn: () => requestsApi.getRequest({ params: { id: requestId } }),
    placeholderData: placeholder,
  });
}

export function useRequestMatches(requestId: string) {
  return useQuery({
    queryKey: ['requests', 'matches', requestId],
    queryFn: () => requestsApi.listRequestMatches({ params: { id: requestId } }),
    staleTime: 0,
  });
}

function useRequestMutation<Input = void>(mutationFn: (input: Input) => Promise<ItemRequest>) {
  const queryClient = useQueryClient();
  const invalidateRequests = useInvalidate('requests', 'chat');
  return useMutation({
    mutationFn,
    onSuccess(request) {
      queryClient.setQueryData(getRequestKey(request.id), request);
      invalidateRequests();
    },
  });
}

export function useSaveRequest(requestId: string) {
  return useRequestMutation((body: RequestInput) =>
    requestsApi.saveRequest({ params: { id: requestId }, body }),
  );
}

export function useCloseRequest(requestId: string) {
  return useRequestMutation(() => requestsApi.closeRequest({ params: { id: requestId } }));
}
