import {
  and,
  avg,
  count,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  lte,
  type SQLWrapper,
} from 'drizzle-orm';
import { users } from '../accounts/tables';
import { updateUserAndTier } from '../accounts/trustTier';
import type { Context } from '../context';
import { notifyUser } from '../notifications/delivery';
import { type OrderRow, orders } from '../orders/tables';
import { getFirstRow } from '../platform/database';
import { sweepRows } from '../sweeps';
import { reviews } from './tables';

async function recomputeRatings(transaction: Context, userIds: string[]): Promise<void> {
  const { db } = transaction;
  // Locking first makes each average include the reviews that a concurrent transaction published.
  const lockedUsers = await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
  for (const { id } of lockedUsers) {
    const rating = await db
      .select({ ratingAvg: avg(reviews.stars).mapWith(Number), ratingCount: count() })
      .from(reviews)
      .where(and(eq(reviews.subjectId, id), isNotNull(reviews.publishedAt)));
    await updateUserAndTier(transaction, id, getFirstRow(rating));
  }
}

/** Unseals the reviews of `order`, then updates and notifies their subjects. */
export async function publishOrderReviews(
  transaction: Context,
  order: Pick<OrderRow, 'id' | 'title'>,
): Promise<void> {
  const publishedReviews = await transaction.db
    .update(reviews)
    .set({ publishedAt: transaction.clock.now() })
    .where(and(eq(reviews.orderId, order.id), isNull(reviews.publishedAt)))
    .returning();
  await recomputeRatings(
    transaction,
    publishedReviews.map((review) => review.subjectId),
  );
  for (const { subjectId, stars } of publishedReviews) {
    await notifyUser(transaction, {
      userId: subjectId,
      kind: 'order',
      title: `You got a ${stars}-star review`,
      body: `The review for “${order.title}” is now on your profile.`,
      target: { type: 'order', id: order.id },
    });
  }
}

function selectCompletedOrder({ db }: Context, orderId: string | SQLWrapper) {
  return db
    .select({ id: orders.id, title: orders.title })
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.status, 'completed')));
}

/** Publishes the reviews whose window has ended. A disputed or refunded order's stay sealed. */
export function publishDueReviews(context: Context): Promise<void> {
  const isDue = and(
    isNull(reviews.publishedAt),
    lte(reviews.publishDueAt, context.clock.now()),
    exists(selectCompletedOrder(context, reviews.orderId)),
  );
  return sweepRows(context, { idColumn: reviews.orderId, isDue }, async (transaction, orderId) => {
    const [order] = await selectCompletedOrder(transaction, orderId).for('no key update');
    if (order) await publishOrderReviews(transaction, order);
  });
}
