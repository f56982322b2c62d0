import { DAY_MS } from '@quadside/core/common';
import { type OrderReviews, REVIEW_WINDOW_DAYS, type ReviewInput } from '@quadside/core/reviews';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eq } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import { type Context, runTransaction } from '../context';
import { notifyUser } from '../notifications/delivery';
import { getOtherPartyId } from '../orders/orderRow';
import { lockOrder } from '../orders/reads/loadOrder';
import { getOwnOrder } from '../orders/reads/ownOrder';
import type { OrderRow } from '../orders/tables';
import { createConflictError } from '../platform/errors';
import { publishOrderReviews } from './publication';
import { toReview } from './reviewMapping';
import { reviews } from './tables';

/** Returns the end of the review window, or null if `order` is not completed. */
function getReviewDeadline({ status, completedAt }: OrderRow): Date | null {
  if (status !== 'completed' || completedAt === null) return null;
  return addMilliseconds(completedAt, REVIEW_WINDOW_DAYS * DAY_MS);
}

export async function getOrderReviews(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<OrderReviews> {
  const order = await getOwnOrder(context, user, orderId);

  const viewer = await getUser(context, user.id);
  const partner = await getUser(context, getOtherPartyId(order, user.id));
  const rows = await context.db.select().from(reviews).where(eq(reviews.orderId, orderId));
  const ownRow = rows.find((row) => row.subjectId === partner.id);
  const partnerRow = rows.find((row) => row.subjectId === user.id);
  const deadline = getReviewDeadline(order);

  return {
    partnerName: partner.displayName,
    canReview: !ownRow && deadline !== null && context.clock.now() < deadline,
    closesAt: deadline?.toISOString() ?? null,
    ownReview: ownRow
      ? { ...toReview(ownRow, order, viewer), isSealed: ownRow.publishedAt === null }
      : null,
    partnerReview: partnerRow?.publishedAt ? toReview(partnerRow, order, partner) : null,
    hasPartnerReviewed: partnerRow !== undefined,
  };
}

async function notifySealedReview(
  transaction: Context,
  user: SessionUser,
  order: OrderRow,
): Promise<void> {
  const author = await getUser(transaction, user.id);
  await notifyUser(transaction, {
    userId: getOtherPartyId(order, user.id),
    kind: 'reminder',
    title: `${author.displayName} left you a review`,
    body: `Write your own review of “${order.title}” to read it now.`,
    target: { type: 'order', id: order.id },
  });
}

/** Saves a sealed review, and publishes both once the second is in. A block does not prevent it. */
export function createReview(
  context: Context,
  user: SessionUser,
  orderId: string,
  input: ReviewInput,
): Promise<OrderReviews> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // The lock serializes the two parties, so the second one always sees the first review.
    const order = await lockOrder(transaction, orderId);
    const subjectId = getOtherPartyId(order, user.id);

    const deadline = getReviewDeadline(order);
    if (!deadline)
      throw createConflictError(
        'order_not_completed',
        "You can review an order once it's completed.",
      );
    if (clock.now() >= deadline) {
      throw createConflictError(
        'review_window_closed',
        `Reviews close ${REVIEW_WINDOW_DAYS} days after an order is completed.`,
      );
    }

    const insertedRows = await db
      .insert(reviews)
      .values({
        ...input,
        orderId,
        authorId: user.id,
        subjectId,
        createdAt: clock.now(),
        publishDueAt: deadline,
      })
      .onConflictDoNothing()
      .returning({ id: reviews.id });
    if (insertedRows.length === 0)
      throw createConflictError('already_reviewed', "You've already reviewed this order.");

    const reviewCount = await db.$count(reviews, eq(reviews.orderId, orderId));
    if (reviewCount === 2) await publishOrderReviews(transaction, order);
    else await notifySealedReview(transaction, user, order);
    return getOrderReviews(transaction, user, orderId);
  });
}
