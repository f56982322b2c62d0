import type { MeetupAnswer, MeetupProposal } from '@quadside/core/chat';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { chatApi } from '../../services/api/chatApi';
import { useInvalidate } from '../useInvalidate';
import { ORDER_MEETUPS_KEY } from './queryKeys';

export type MeetupTarget = { threadId: string } | { orderId: string };

export function useOrderMeetupPlan(orderId: string) {
  return useQuery({
    queryKey: [...ORDER_MEETUPS_KEY, orderId],
    queryFn: () => chatApi.getOrderMeetupPlan({ params: { id: orderId } }),
    select: (response) => response.meetupPlan,
  });
}

export function useProposeMeetup(target: MeetupTarget) {
  return useMutation({
    mutationFn: (body: MeetupProposal) =>
      'orderId' in target
        ? chatApi.proposeOrderMeetup({ params: { id: target.orderId }, body })
        : chatApi.proposeMeetup({ params: { id: target.threadId }, body }),
    onSettled: useInvalidate('chat'),
  });
}

export function useAnswerMeetup(meetupId: string) {
  return useMutation({
    mutationFn: (status: MeetupAnswer) =>
      chatApi.answerMeetup({ params: { id: meetupId }, body: { status } }),
    onError: useToast().showError,
    onSettled: useInvalidate('chat'),
  });
}
