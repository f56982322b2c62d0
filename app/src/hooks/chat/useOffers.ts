import type { OfferAnswer } from '@quadside/core/chat';
import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { chatApi } from '../../services/api/chatApi';
import { useInvalidate } from '../useInvalidate';

export function useMakeOffer(threadId: string) {
  return useMutation({
    mutationFn: (body: { amountCents: number }) =>
      chatApi.makeOffer({ params: { id: threadId }, body }),
    onSettled: useInvalidate('chat'),
  });
}

export function useAnswerOffer(offerId: string) {
  return useMutation({
    mutationFn: (status: OfferAnswer) =>
      chatApi.answerOffer({ params: { id: offerId }, body: { status } }),
    onError: useToast().showError,
    onSettled: useInvalidate('chat'),
  });
}
