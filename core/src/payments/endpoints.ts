import { z } from 'zod';
import { createPageSchema, createTextSchema, defineEndpoint, pageQuerySchema } from '../common';
import { cardIdSchema, savedCardSchema } from './card';
import { MONEY_LINE_KINDS, moneyLineSchema, moneySummarySchema } from './money';

const setupLinkInputSchema = z.object({ returnUrl: createTextSchema({ maxLength: 2000 }) });
const setupLinkSchema = z.object({ url: z.string() });
const moneyLineQuerySchema = pageQuerySchema.extend({ kind: z.enum(MONEY_LINE_KINDS).optional() });

export type MoneyLineQuery = z.infer<typeof moneyLineQuerySchema>;

export const paymentEndpoints = {
  listCards: defineEndpoint({
    method: 'GET',
    path: '/cards',
    summary: "List the member's saved cards",
    response: z.array(savedCardSchema),
  }),
  createCardSetupLink: defineEndpoint({
    method: 'POST',
    path: '/cards/setup-link',
    summary: "Create a link to the processor's card form",
    body: setupLinkInputSchema,
    response: setupLinkSchema,
  }),
  removeCard: defineEndpoint({
    method: 'DELETE',
    path: '/cards/:cardId',
    summary: 'Remove a saved card',
    params: z.object({ cardId: cardIdSchema }),
  }),
  createPayoutSetupLink: defineEndpoint({
    method: 'POST',
    path: '/payout-account/setup-link',
    summary: "Create a link to the processor's payout onboarding",
    body: setupLinkInputSchema,
    response: setupLinkSchema,
  }),
  syncPayoutAccount: defineEndpoint({
    method: 'POST',
    path: '/payout-account/sync',
    summary: 'Read the payout account from the processor and store its status',
    response: z.object({ payoutsEnabled: z.boolean() }),
  }),
  getMoneySummary: defineEndpoint({
    method: 'GET',
    path: '/money',
    summary: "Total the member's held, refunded, earned and paid-out money",
    response: moneySummarySchema,
  }),
  listMoneyLines: defineEndpoint({
    method: 'GET',
    path: '/money/lines',
    summary: "List the member's payments, refunds, earnings and payouts, newest first",
    query: moneyLineQuerySchema,
    response: createPageSchema(moneyLineSchema),
  }),
};
