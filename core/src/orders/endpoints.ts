import { z } from 'zod';
import {
  calendarDateSchema,
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common';
import { createPhotoIdsSchema } from '../media';
import { cardIdSchema } from '../payments';
import { damageInputSchema, disputeInputSchema, statementInputSchema } from './dispute';
import { CONDITION_STAGES, orderSchema, orderSummarySchema } from './order';
import { pickupCodeSchema } from './pickupCode';
import { receiptSchema } from './receipt';
import { ORDER_ROLES } from './status';

const checkoutInputSchema = z.object({
  listingId: idSchema,
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
});

const orderListQuerySchema = pageQuerySchema.extend({
  role: z.enum(ORDER_ROLES).optional(),
  state: z.enum(['open', 'closed']).optional(),
});

export const pickupCodeInputSchema = z.object({ code: pickupCodeSchema });

export const conditionPhotosInputSchema = z.object({
  stage: z.enum(CONDITION_STAGES),
  photoIds: createPhotoIdsSchema(1),
});

export type CheckoutInput = z.infer<typeof checkoutInputSchema>;
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
export type ConditionPhotosInput = z.infer<typeof conditionPhotosInputSchema>;

/** Every action responds with the order as it is afterwards. */
const ORDER_ACTION = { method: 'POST', params: idParamsSchema, response: orderSchema } as const;

export const orderEndpoints = {
  listOrders: defineEndpoint({
    method: 'GET',
    path: '/orders',
    summary: "List the user's orders, newest first, without unpaid checkouts",
    access: 'session',
    query: orderListQuerySchema,
    response: createPageSchema(orderSummarySchema),
  }),
  getOrder: defineEndpoint({
    method: 'GET',
    path: '/orders/:id',
    summary: 'Read an order as one of its parties',
    access: 'session',
    params: idParamsSchema,
    response: orderSchema,
  }),
  getReceipt: defineEndpoint({
    method: 'GET',
    path: '/orders/:id/receipts/:receiptId',
    summary: 'Read one receipt of an order',
    access: 'session',
    params: idParamsSchema.extend({ receiptId: idSchema }),
    response: receiptSchema,
  }),
  createOrder: defineEndpoint({
    method: 'POST',
    path: '/orders',
    summary: "Hold an item or its dates for checkout, or resume the buyer's own hold",
    body: checkoutInputSchema,
    response: orderSchema,
  }),
  payOrder: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/pay',
    summary: 'Charge a saved card, or confirm a free order. Repeating it charges once',
    body: z.object({ cardId: cardIdSchema.optional() }),
  }),
  checkPayment: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/check-payment',
    summary: 'Ask the processor for the outcome of a payment in progress',
  }),
  releaseHold: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/release-hold',
    summary: 'Leave checkout. A payment that succeeded or is in progress is kept',
  }),
  cancelOrder: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/cancel',
    summary: 'Cancel before pickup, with a full refund',
  }),
  confirmPickup: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/confirm-pickup',
    summary: "Confirm pickup with the seller's code",
    body: pickupCodeInputSchema,
  }),
  renewCode: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/renew-code',
    summary: "Replace and unlock the pickup code, with one drawn on the seller's phone",
    body: pickupCodeInputSchema,
  }),
  addConditionPhotos: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/condition-photos',
    summary: 'Add private photos of a rental at pickup or at return, once for each stage',
    body: conditionPhotosInputSchema,
  }),
  markReturned: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/mark-returned',
    summary: 'Confirm as the owner that the rental is back',
  }),
  claimReturn: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/claim-return',
    summary: 'State as the renter that the rental is back',
  }),
  releaseDeposit: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/release-deposit',
    summary: 'Refund the deposit and complete the rental early',
  }),
  reportDamage: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/report-damage',
    summary: 'Claim part or all of the deposit',
    body: damageInputSchema,
  }),
  acceptClaim: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/accept-claim',
    summary: 'Accept the damage claim of `claimCents`, which completes the rental',
    body: damageInputSchema.pick({ claimCents: true }),
  }),
  openDispute: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/open-dispute',
    summary: "Open a dispute, which stops the order's timers",
    body: disputeInputSchema,
  }),
  answerDispute: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/answer-dispute',
    summary: 'Add a statement to the open dispute',
    body: statementInputSchema,
  }),
  withdrawDispute: defineEndpoint({
    ...ORDER_ACTION,
    path: '/orders/:id/withdraw-dispute',
    summary: 'Withdraw the dispute or damage claim that the user opened',
  }),
};
