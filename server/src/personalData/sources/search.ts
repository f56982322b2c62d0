import { eq } from 'drizzle-orm';
import { favourites, pendingAlertEmails, savedSearches } from '../../search/tables';
import type { PersonalDataSource } from '../personalDataSource';

export const searchSource: PersonalDataSource = {
  userColumns: [favourites.userId, savedSearches.userId, pendingAlertEmails.userId],

  async exportRecords({ db }, user) {
    return {
      favourites: await db.select().from(favourites).where(eq(favourites.userId, user.id)),
      savedSearches: await db.select().from(savedSearches).where(eq(savedSearches.userId, user.id)),
      unsentAlerts: await db
        .select()
        .from(pendingAlertEmails)
        .where(eq(pendingAlertEmails.userId, user.id)),
    };
  },

  async eraseRecords({ db }, userId) {
    for (const table of [favourites, savedSearches, pendingAlertEmails])
      await db.delete(table).where(eq(table.userId, userId));
  },
};
