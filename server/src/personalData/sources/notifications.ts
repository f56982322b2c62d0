import { eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { notifications, notificationSettings } from '../../notifications/tables';
import { orders } from '../../orders/tables';
import type { Database } from '../../platform/database';
import type { PersonalDataSource } from '../personalDataSource';

/** Deletes the other party's notifications of shared orders, which name `userId`. */
async function deleteCounterpartNotifications(db: Database, userId: string): Promise<void> {
  const counterpartTargets = unionAll(
    db
      .select({ recipientId: orders.sellerId, targetId: orders.id })
      .from(orders)
      .where(eq(orders.buyerId, userId)),
    db
      .select({ recipientId: orders.buyerId, targetId: orders.id })
      .from(orders)
      .where(eq(orders.sellerId, userId)),
  );
  await db
    .delete(notifications)
    .where(
      sql`(${notifications.userId}, (${notifications.target} ->> 'id')::uuid) in ${counterpartTargets}`,
    );
}

export const notificationSource: PersonalDataSource = {
  userColumns: [notifications.userId, notifications.authorId, notificationSettings.userId],

  async exportRecords({ db }, user) {
    return {
      notifications: await db
        .select()
        .from(notifications)
        .where(eq(notifications.userId, user.id))
        .orderBy(notifications.createdAt),
      notificationSettings: await db
        .select()
        .from(notificationSettings)
        .where(eq(notificationSettings.userId, user.id)),
    };
  },

  async eraseRecords({ db }, userId) {
    await db.delete(notifications).where(eq(notifications.userId, userId));
    await db.delete(notifications).where(eq(notifications.authorId, userId));
    await db.delete(notificationSettings).where(eq(notificationSettings.userId, userId));
    await deleteCounterpartNotifications(db, userId);
  },
};
