import { inArray, lte } from 'drizzle-orm';
import { type Context, runTransaction } from '../context';
import { notifyUser } from '../notifications/delivery';
import { housingListings } from './tables';

const BATCH_SIZE = 100;

async function announceBatch(transaction: Context): Promise<number> {
  const { db, clock, realtime } = transaction;
  const duePosts = await db
    .select()
    .from(housingListings)
    .where(lte(housingListings.expiryDueAt, clock.now()))
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  if (duePosts.length === 0) return 0;

  const dueIds = duePosts.map((post) => post.id);
  await db
    .update(housingListings)
    .set({ expiryDueAt: null })
    .where(inArray(housingListings.id, dueIds));

  const expiredPosts = duePosts.filter((post) => post.status === 'active');
  for (const post of expiredPosts) {
    await notifyUser(transaction, {
      userId: post.ownerId,
      kind: 'reminder',
      title: 'Your housing post has ended',
      body: `${post.address} is past its end date and has left the map. Change its dates to post it again.`,
      target: { type: 'housing', id: post.id },
    });
  }
  for (const campusId of new Set(expiredPosts.map((post) => post.campusId)))
    realtime.emit(`campus:${campusId}`, 'housing.update', {});
  return duePosts.length;
}

/** Reads exclude expired posts by date. This sweep updates open maps and notifies the owners. */
export async function announceExpiredHousing(context: Context): Promise<void> {
  let postCount: number;
  do postCount = await runTransaction(context, announceBatch);
  while (postCount === BATCH_SIZE);
}
