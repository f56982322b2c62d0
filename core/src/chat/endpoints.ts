import { z } from 'zod';
import { createPageSchema, defineEndpoint, idParamsSchema, pageQuerySchema } from '../common';
import { meetupAnswerSchema, meetupPlanSchema, meetupProposalSchema, meetupSchema } from './meetup';
import { messageSchema } from './message';
import { offerAmountSchema, offerAnswerSchema, offerSchema } from './offer';
import { inboxQuerySchema, threadSchema, threadSummarySchema, threadTargetSchema } from './thread';

export const chatEndpoints = {
  openThread: defineEndpoint({
    method: 'POST',
    path: '/threads',
    summary: 'Find or create the thread about a listing, order, housing post or request',
    requestsPerMinute: 60,
    body: threadTargetSchema,
    response: threadSchema,
  }),
  listThreads: defineEndpoint({
    method: 'GET',
    path: '/threads',
    summary: 'List the threads that have a message, most recent first',
    query: inboxQuerySchema,
    response: createPageSchema(threadSummarySchema),
  }),
  countUnreadThreads: defineEndpoint({
    method: 'GET',
    path: '/threads/unread-count',
    summary: 'Count the threads that have an unread message',
    response: z.object({ unreadCount: z.int() }),
  }),
  getThread: defineEndpoint({
    method: 'GET',
    path: '/threads/:id',
    summary: 'Read a thread with the state of its post, offer, order and meet-up',
    params: idParamsSchema,
    response: threadSchema,
  }),
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'List the messages of a thread, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  makeOffer: defineEndpoint({
    method: 'POST',
    path: '/threads/:id/offers',
    summary: 'Make an offer or a counter-offer, replacing the pending one',
    params: idParamsSchema,
    body: z.object({ amountCents: offerAmountSchema }),
    response: offerSchema,
  }),
  answerOffer: defineEndpoint({
    method: 'PUT',
    path: '/offers/:id/status',
    summary: "Accept or decline the other member's offer",
    params: idParamsSchema,
    body: z.object({ status: offerAnswerSchema }),
    response: offerSchema,
  }),
  proposeMeetup: defineEndpoint({
    method: 'POST',
    path: '/threads/:id/meetups',
    summary: 'Propose a time and a spot, replacing the unanswered proposal',
    params: idParamsSchema,
    body: meetupProposalSchema,
    response: meetupSchema,
  }),
  getOrderMeetupPlan: defineEndpoint({
    method: 'GET',
    path: '/orders/:id/meetup-plan',
    summary: 'Read the meet-up for the pickup or the return of an order',
    access: 'session',
    params: idParamsSchema,
    response: z.object({ meetupPlan: meetupPlanSchema.nullable() }),
  }),
  proposeOrderMeetup: defineEndpoint({
    method: 'POST',
    path: '/orders/:id/meetups',
    summary: 'Propose a time and a spot for an order, also across a block',
    requestsPerMinute: 20,
    params: idParamsSchema,
    body: meetupProposalSchema,
    response: meetupSchema,
  }),
  answerMeetup: defineEndpoint({
    method: 'PUT',
    path: '/meetups/:id/status',
    summary: "Accept the other member's proposal, or call off a meet-up",
    params: idParamsSchema,
    body: z.object({ status: meetupAnswerSchema }),
    response: meetupSchema,
  }),
};
