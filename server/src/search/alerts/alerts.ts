import { inArray } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { acquireAdvisoryLock } from '../../platform/transactions';
import { MAX_MATCH_COUNT } from '../savedSearchMatches';
import { listingEvents } from '../tables';
import { alertFavouriteOwners } from './favouriteAlerts';
import { alertSavedSearchOwners } from './savedSearchAlerts';

// Every listing of a batch must fit in one search's list of matches.
const BATCH_SIZE = MAX_MATCH_COUNT;

/** Consumes the oldest events and returns their count. */
async function processEventBatch(transaction: Context): Promise<number> {
  const { db } = transaction;
  // Concurrent batches could update the same notifications in opposite orders and deadlock.
  await acquireAdvisoryLock(db, 'listing_events');
  const oldestIds = db
    .select({ id: listingEvents.id })
    .from(listingEvents)
    .orderBy(listingEvents.id)
    .limit(BATCH_SIZE);
  const events = await db
    .delete(listingEvents)
    .where(inArray(listingEvents.id, oldestIds))
    .returning();

  const publishedIds: string[] = [];
  for (const event of events.sort((first, second) => first.id - second.id)) {
    if (event.kind === 'published') publishedIds.push(event.listingId);
    else await alertFavouriteOwners(transaction, event);
  }
  if (publishedIds.length > 0) await alertSavedSearchOwners(transaction, publishedIds);
  return events.length;
}

/** Turns the queued listing events into notifications and pending emails. */
export async function processListingEvents(context: Context): Promise<void> {
  let eventCount: number;
  do {
    eventCount = await runTransaction(context, processEventBatch);
  } while (eventCount === BATCH_SIZE);
}
