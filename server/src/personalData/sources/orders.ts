import { eq } from 'drizzle-orm';
import { listOrderRecords } from '../../orders/accountClosure';
import { orders } from '../../orders/tables';
import { transfers } from '../../payments/tables';
import type { PersonalDataSource } from '../personalDataSource';

/** Nothing is erased: the other party keeps the order and its receipts. */
export const orderSource: PersonalDataSource = {
  userColumns: [orders.buyerId, orders.sellerId, transfers.recipientId],

  async exportRecords(context, user) {
    const { db } = context;
    return {
      // An order record has neither the pickup code nor the buyer's card.
      orders: await listOrderRecords(context, user),
      checkouts: await db
        .select({
          orderId: orders.id,
          title: orders.title,
          totalCents: orders.totalCents,
          card: orders.card,
          declineMessage: orders.declineMessage,
          createdAt: orders.createdAt,
          paidAt: orders.paidAt,
        })
        .from(orders)
        .where(eq(orders.buyerId, user.id)),
      refundsAndPayouts: await db
        .select({
          orderId: transfers.orderId,
          kind: transfers.kind,
          cents: transfers.cents,
          createdAt: transfers.createdAt,
          completedAt: transfers.completedAt,
        })
        .from(transfers)
        .where(eq(transfers.recipientId, user.id)),
    };
  },
};
