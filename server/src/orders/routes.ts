import { orderEndpoints } from '@quadside/core/orders';
import type { Context } from '../context';
import type { Registry } from '../registry';
import {
  acceptClaim,
  answerDispute,
  openDispute,
  reportDamage,
  withdrawDispute,
} from './actions/disputes';
import { addConditionPhotos } from './actions/evidence';
import { performAction } from './actions/performAction';
import { confirmPickup, renewCode } from './actions/pickup';
import { createOrder } from './checkout/createOrder';
import { releaseHold } from './checkout/holds';
import {
  checkPayment,
  enqueueDuePaymentChecks,
  paymentCheckJob,
  runPaymentCheck,
} from './checkout/paymentChecks';
import { payOrder } from './checkout/payOrder';
import { applyDueTimers } from './lifecycle/timers';
import { sendDueReminders } from './messages/reminders';
import { listOrders } from './reads/listOrders';
import { getOrder } from './reads/partyOrder';
import { getReceipt } from './receipts/receipts';

const ACTIONS_WITHOUT_INPUT = [
  [orderEndpoints.cancelOrder, 'cancel'],
  [orderEndpoints.markReturned, 'mark_returned'],
  [orderEndpoints.claimReturn, 'claim_return'],
  [orderEndpoints.releaseDeposit, 'release_deposit'],
] as const;

export function registerOrders(registry: Registry, context: Context): void {
  registry.addRoute(orderEndpoints.listOrders, ({ user, query }) =>
    listOrders(context, user, query),
  );
  registry.addRoute(orderEndpoints.getOrder, ({ user, params }) =>
    getOrder(context, user, params.id),
  );
  registry.addRoute(orderEndpoints.getReceipt, ({ user, params }) =>
    getReceipt(context, user, params.id, params.receiptId),
  );

  registry.addRoute(orderEndpoints.createOrder, ({ user, body }) =>
    createOrder(context, user, body),
  );
  registry.addRoute(orderEndpoints.payOrder, ({ user, params, body }) =>
    payOrder(context, user, params.id, body.cardId),
  );
  registry.addRoute(orderEndpoints.checkPayment, ({ user, params }) =>
    checkPayment(context, user, params.id),
  );
  registry.addRoute(orderEndpoints.releaseHold, ({ user, params }) =>
    releaseHold(context, user, params.id),
  );

  for (const [endpoint, action] of ACTIONS_WITHOUT_INPUT) {
    registry.addRoute(endpoint, ({ user, params }) =>
      performAction(context, user, params.id, action),
    );
  }
  registry.addRoute(orderEndpoints.confirmPickup, ({ user, params, body }) =>
    confirmPickup(context, user, params.id, body.code),
  );
  registry.addRoute(orderEndpoints.renewCode, ({ user, params, body }) =>
    renewCode(context, user, params.id, body.code),
  );
  registry.addRoute(orderEndpoints.addConditionPhotos, ({ user, params, body }) =>
    addConditionPhotos(context, user, params.id, body),
  );
  registry.addRoute(orderEndpoints.reportDamage, ({ user, params, body }) =>
    reportDamage(context, user, params.id, body),
  );
  registry.addRoute(orderEndpoints.acceptClaim, ({ user, params, body }) =>
    acceptClaim(context, user, params.id, body.claimCents),
  );
  registry.addRoute(orderEndpoints.openDispute, ({ user, params, body }) =>
    openDispute(context, user, params.id, body),
  );
  registry.addRoute(orderEndpoints.answerDispute, ({ user, params, body }) =>
    answerDispute(context, user, params.id, body),
  );
  registry.addRoute(orderEndpoints.withdrawDispute, ({ user, params }) =>
    withdrawDispute(context, user, params.id),
  );

  registry.addJob(paymentCheckJob, ({ orderId }) => runPaymentCheck(context, orderId));
  registry.addSweep('enqueue_due_payment_checks', () => enqueueDuePaymentChecks(context), 'orders');
  // Reminders run before timers, so the next renter is warned even after long downtime.
  registry.addSweep('send_order_reminders', () => sendDueReminders(context), 'orders');
  registry.addSweep('apply_order_timers', () => applyDueTimers(context), 'orders');
}
