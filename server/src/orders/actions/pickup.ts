import { formatCalendarDate, formatCount, getCalendarDate } from '@quadside/core/common';
import { MAX_PICKUP_ATTEMPTS, type Order } from '@quadside/core/orders';
import { and, eq } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { listings } from '../../listings/tables';
import { type ApiError, createConflictError, createFieldError } from '../../platform/errors';
import { isFreeOnDates } from '../availability';
import { applyTransition, updateOrder } from '../lifecycle/transition';
import { buildNotice } from '../messages/notice';
import { sendNotice } from '../messages/notifyParties';
import type { LoadedOrder } from '../reads/loadOrder';
import { toPartyOrder } from '../reads/partyOrder';
import { type ActionScope, lockOrderForAction, performAction } from './performAction';

const isCodeLocked = (order: LoadedOrder) => order.failedPickupAttempts >= MAX_PICKUP_ATTEMPTS;

function createCodeError(order: LoadedOrder): ApiError {
  if (isCodeLocked(order)) {
    return createConflictError(
      'code_locked',
      `The code is locked. Ask ${order.seller.displayName} to tap "New code".`,
    );
  }
  const attemptsLeft = formatCount(
    MAX_PICKUP_ATTEMPTS - order.failedPickupAttempts,
    'try',
    'tries',
  );
  return createFieldError({ code: `That code isn't right. ${attemptsLeft} left.` });
}

/** Pickup on the day before a rental starts needs that day to be free. */
async function assertItemAvailable({ transaction, order }: ActionScope): Promise<void> {
  const now = transaction.clock.now();
  const today = getCalendarDate(now, order.timeZone);
  if (order.startDate === null || order.startDate <= today) return;

  const isFreeToday = isFreeOnDates({ startDate: today, endDate: today }, { now, today });
  const freeListingCount = await transaction.db.$count(
    listings,
    and(eq(listings.id, order.listingId), isFreeToday),
  );
  if (freeListingCount === 0) {
    throw createConflictError(
      'item_not_free',
      `It isn't free today. You can pick it up on ${formatCalendarDate(order.startDate)}.`,
    );
  }
}

async function recordFailedAttempt({ transaction, order }: ActionScope): Promise<LoadedOrder> {
  const updatedOrder = await updateOrder(transaction, order, {
    failedPickupAttempts: order.failedPickupAttempts + 1,
  });
  if (isCodeLocked(updatedOrder)) {
    const notice = buildNotice(
      'seller',
      `Pickup code locked: ${order.title}`,
      `It was entered wrong ${MAX_PICKUP_ATTEMPTS} times. Tap "New code" when you meet.`,
    );
    await sendNotice(transaction, order, notice, { kind: 'order' });
  }
  return updatedOrder;
}

async function recordPickup({ transaction, order, role }: ActionScope): Promise<LoadedOrder> {
  const pickedUpOrder = await applyTransition(transaction, order, {
    action: 'confirm_pickup',
    actor: role,
  });
  if (order.kind === 'rental') return pickedUpOrder;
  return applyTransition(transaction, pickedUpOrder, { action: 'complete_sale', actor: 'system' });
}

export async function confirmPickup(
  context: Context,
  user: SessionUser,
  orderId: string,
  code: string,
): Promise<Order> {
  const order = await runTransaction(context, async (transaction) => {
    const scope = await lockOrderForAction(transaction, user, orderId, 'confirm_pickup');
    if (isCodeLocked(scope.order)) throw createCodeError(scope.order);
    await assertItemAvailable(scope);
    return code === scope.order.pickupCode ? recordPickup(scope) : recordFailedAttempt(scope);
  });
  // The error is thrown after the commit, because a rollback would undo the failed attempt.
  if (order.pickedUpAt === null) throw createCodeError(order);
  return toPartyOrder(context, user, order);
}

export function renewCode(
  context: Context,
  user: SessionUser,
  orderId: string,
  code: string,
): Promise<Order> {
  return performAction(context, user, orderId, 'renew_code', () => ({
    changes: { pickupCode: code, failedPickupAttempts: 0 },
  }));
}
