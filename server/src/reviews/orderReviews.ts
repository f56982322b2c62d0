import { DAY_MS } from '@quadside/core/common';
import { type OrderReviews, REVIEW_WINDOW_DAYS, type ReviewInput } from '@quadside/core/reviews';
import { and, eq, or } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import { type Context, runTransaction } from '../context';
import { notifyUser } from '../notifications/delivery';
import { type OrderRow, orders } from '../orders/tables';
import { createConflictError, createNotFoundError } from '../platform/errors';
import { publishOrderReviews } from './publication';
import { toReview } from './reviewMapping';
import { reviews } from './tables';

function selectOwnOrder({ db }: Context, user: SessionUser, orderId: string) {
  return db
    .select()
    .from(orders)
    .where(
      and(eq(orders.id, orderId), or(eq(orders.buyerId, user.id), eq(orders.sellerId, user.id))),
    );
}

function getPartnerId(order: OrderRow, user: SessionUser): string {
  return order.buyerId === user.id ? order.sellerId : order.buyerId;
}

/** Returns the end of the review window, or null if `order` is not completed. */
function getReviewDeadline({ status, completedAt }: OrderRow): Date | null {
  if (status !== 'completed' || completedAt === null) return null;
  return new Date(completedAt.getTime() + REVIEW_WINDOW_DAYS * DAY_MS);
}

export async function getOrderReviews(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<OrderReviews> {
  const [order] = await selectOwnOrder(context, user, orderId);
  if (!order) throw createNotFoundError('order');

  const viewer = await getUser(context, user.id);
  const partner = await getUser(context, getPartnerId(order, user));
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
    userId: getPartnerId(order, user),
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
    const [order] = await selectOwnOrder(transaction, user, orderId).for('no key update');
    if (!order) throw createNotFoundError('order');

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
        subjectId: getPartnerId(order, user),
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
