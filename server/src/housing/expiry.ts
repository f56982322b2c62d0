import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { notifyUser } from '../notifications/delivery';
import { sweepRows } from '../sweeps';
import { emitHousingUpdate } from './events';
import { housingListings, type HousingRow } from './tables';

function notifyOwner(transaction: Context, post: HousingRow): Promise<void> {
  return notifyUser(transaction, {
    userId: post.ownerId,
    kind: 'reminder',
    title: 'Your housing post has ended',
    body: `${post.address} is past its end date and has left the map. Change its dates to post it again.`,
    target: { type: 'housing', id: post.id },
  });
}

/** Reads exclude expired posts by date. This sweep notifies the owners and updates open maps. */
export async function notifyExpiredHousing(context: Context): Promise<void> {
  const isDue = lte(housingListings.expiryDueAt, context.clock.now());
  const campusIds = new Set<string>();
  try {
    await sweepRows(context, { idColumn: housingListings.id, isDue }, async (transaction, id) => {
      const [post] = await transaction.db
        .update(housingListings)
        .set({ expiryDueAt: null })
        .where(and(eq(housingListings.id, id), isDue))
        .returning();
      if (post?.status !== 'active') return;
      await notifyOwner(transaction, post);
      campusIds.add(post.campusId);
    });
  } finally {
    // Many posts end on the last day of a term, so each campus gets one event for all of them.
    for (const campusId of campusIds) emitHousingUpdate(context, campusId);
  }
}
