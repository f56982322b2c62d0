import { and, eq, isNull } from 'drizzle-orm';
import { listOrderRecords } from '../../orders/reads/listOrders';
import { orders } from '../../orders/tables';
import { transfers } from '../../payments/tables';
import type { PersonalDataSource } from '../personalDataSource';
import { DELETED_POST_TITLE } from './posts';

/** The other party keeps a paid order and its receipts. An unpaid one loses its copy of the listing. */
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

  async eraseRecords({ db }, userId) {
    await db
      .update(orders)
      .set({
        title: DELETED_POST_TITLE,
        description: '',
        photos: [],
        meetSpot: { label: '', lat: 0, lng: 0 },
      })
      .where(and(eq(orders.sellerId, userId), isNull(orders.paidAt)));
  },
};
