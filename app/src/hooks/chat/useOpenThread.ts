import type { ThreadTarget } from '@quadside/core/chat';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { chatApi } from '../../services/api/chatApi';
import { getThreadKey } from './queryKeys';

/** Finds or creates the thread about a target and opens it. A refusal shows as a toast. */
export function useOpenThread() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: (target: ThreadTarget) => chatApi.openThread({ body: target }),
    onSuccess(thread) {
      queryClient.setQueryData(getThreadKey(thread.id), thread);
      navigation.navigate('Chat', { threadId: thread.id });
    },
    onError: toast.showError,
  });
}
