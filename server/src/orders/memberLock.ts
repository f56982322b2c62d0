import { OPEN_ORDER_STATUSES } from '@quadside/core/orders';
import { and, eq, inArray } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { UserRow } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import { listings } from '../listings/tables';
import { orders } from './tables';

/**
 * Locks a user, their listings and the listings that they are buying, in the same order as
 * `lockOrder`. Until `transaction` ends, no order of theirs can be created, paid or picked up.
 */
export async function lockUserAndListings(transaction: Context, userId: string): Promise<UserRow> {
  const { db } = transaction;
  const listingIds = unionAll(
    db.select({ id: listings.id }).from(listings).where(eq(listings.ownerId, userId)),
    db
      .select({ id: orders.listingId })
      .from(orders)
      .where(and(eq(orders.buyerId, userId), inArray(orders.status, OPEN_ORDER_STATUSES))),
  );
  await db
    .select({ id: listings.id })
    .from(listings)
    .where(inArray(listings.id, listingIds))
    .orderBy(listings.id)
    .for('no key update');
  return lockUser(transaction, userId);
}
