import { markNotificationsRead } from '@quadside/server/notifications/activity';
import { orders } from '@quadside/server/orders/tables';
import { getFirstRow } from '@quadside/server/platform/database';
import { publishOrderReviews } from '@quadside/server/reviews/publication';
import { reviews } from '@quadside/server/reviews/tables';
import { eq } from 'drizzle-orm';
import reviewsByOrderTitle from './reviews.json' with { type: 'json' };
import { backdateContext, type Seed } from './seed';

const READ_NOTIFICATION_AGE_HOURS = 48;

/** Each entry of the JSON file holds the buyer's review, then the seller's. */
export async function seedReviews({ context, members }: Seed): Promise<void> {
  const { db } = context;
  for (const [title, orderReviews] of Object.entries(reviewsByOrderTitle)) {
    const order = getFirstRow(await db.select().from(orders).where(eq(orders.title, title)));
    const createdAt = order.completedAt ?? order.createdAt;
    await db.insert(reviews).values(
      orderReviews.map((review, index) => ({
        ...review,
        orderId: order.id,
        authorId: index === 0 ? order.buyerId : order.sellerId,
        subjectId: index === 0 ? order.sellerId : order.buyerId,
        createdAt,
        publishDueAt: createdAt,
      })),
    );
    await publishOrderReviews({ ...context, clock: { now: () => createdAt } }, order);
  }

  const readUntil = backdateContext(context, READ_NOTIFICATION_AGE_HOURS).clock.now();
  for (const { id } of Object.values(members)) await markNotificationsRead(context, id, readUntil);
}
