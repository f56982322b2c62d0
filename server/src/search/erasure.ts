import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { favourites, pendingAlertEmails, savedSearches } from './tables';

/** Deletes the favourites, saved searches and unsent alerts of an account that is being deleted. */
export async function eraseSearchData({ db }: Context, userId: string): Promise<void> {
  for (const table of [favourites, savedSearches, pendingAlertEmails])
    await db.delete(table).where(eq(table.userId, userId));
}
