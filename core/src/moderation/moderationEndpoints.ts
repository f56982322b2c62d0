import { z } from 'zod';
import { messageSchema } from '../chat';
import { createPageSchema, defineEndpoint, idParamsSchema, pageQuerySchema } from '../common';
import { orderRecordSchema } from '../orders';
import { failingTransferSchema } from '../payments';
import { decisionReasonSchema, moderationActionSchema } from './action';
import { disputeDecisionInputSchema, disputeSummarySchema } from './disputeCase';
import { caseDecisionSchema, reportCaseSchema, reportCaseSummarySchema } from './reportCase';

const overviewSchema = z.object({
  caseCount: z.int(),
  safetyCaseCount: z.int(),
  disputeCount: z.int(),
  failingTransferCount: z.int(),
});

export type ModerationOverview = z.infer<typeof overviewSchema>;

export const moderationEndpoints = {
  getOverview: defineEndpoint({
    method: 'GET',
    path: '/moderation/overview',
    summary: "Count the items in each of the caller's queues",
    access: 'moderator',
    response: overviewSchema,
  }),
  listReportCases: defineEndpoint({
    method: 'GET',
    path: '/moderation/cases',
    summary: 'List open reports grouped by target, safety cases first and then the oldest',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(reportCaseSummarySchema),
  }),
  getReportCase: defineEndpoint({
    method: 'GET',
    path: '/moderation/cases/:id',
    summary: "Read the open reports of one target, with the member's history",
    access: 'moderator',
    params: idParamsSchema,
    response: reportCaseSchema,
  }),
  decideReportCase: defineEndpoint({
    method: 'POST',
    path: '/moderation/cases/:id/decision',
    summary: 'Hide the post, suspend the member or dismiss the reports',
    access: 'moderator',
    params: idParamsSchema,
    body: caseDecisionSchema,
  }),
  listDisputes: defineEndpoint({
    method: 'GET',
    path: '/moderation/disputes',
    summary: 'List open disputes, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(disputeSummarySchema),
  }),
  getDisputedOrder: defineEndpoint({
    method: 'GET',
    path: '/moderation/disputes/:id/order',
    summary: 'Read the order of an open dispute',
    access: 'moderator',
    params: idParamsSchema,
    response: orderRecordSchema,
  }),
  listDisputeMessages: defineEndpoint({
    method: 'GET',
    path: '/moderation/disputes/:id/messages',
    summary: "List the parties' chat while their dispute is open, newest first",
    access: 'moderator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  decideDispute: defineEndpoint({
    method: 'POST',
    path: '/moderation/disputes/:id/decision',
    summary: 'Refund the order in full, split its payment or dismiss the dispute',
    access: 'moderator',
    params: idParamsSchema,
    body: disputeDecisionInputSchema,
  }),
  listFailingTransfers: defineEndpoint({
    method: 'GET',
    path: '/moderation/failing-transfers',
    summary: 'List the refunds and payouts that keep failing',
    access: 'moderator',
    response: z.array(failingTransferSchema),
  }),
  listActions: defineEndpoint({
    method: 'GET',
    path: '/moderation/actions',
    summary: 'List the action log, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationActionSchema),
  }),
  undoAction: defineEndpoint({
    method: 'POST',
    path: '/moderation/actions/:id/undo',
    summary: 'Restore a hidden post or lift a suspension',
    access: 'moderator',
    params: idParamsSchema,
    body: decisionReasonSchema,
  }),
};
