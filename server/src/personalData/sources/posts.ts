import { eq, inArray } from 'drizzle-orm';
import { emitHousingUpdate } from '../../housing/events';
import { housingListings } from '../../housing/tables';
import { blockedDates, listings } from '../../listings/tables';
import { detachPhotos } from '../../media/attachments';
import type { Database } from '../../platform/database';
import { requestMatches, requests } from '../../requests/tables';
import type { PersonalDataSource } from '../personalDataSource';

export const DELETED_POST_TITLE = 'Deleted post';
const DELETED_POST = { status: 'deleted', description: '' } as const;

type PostTable = typeof listings | typeof housingListings | typeof requests;

function selectPostIds(db: Database, table: PostTable, ownerId: string) {
  return db.select({ id: table.id }).from(table).where(eq(table.ownerId, ownerId));
}

/** Orders and threads reference posts, so a post keeps its row and loses its content. */
export const postSource: PersonalDataSource = {
  userColumns: [listings.ownerId, housingListings.ownerId, requests.ownerId],

  async exportRecords({ db }, user) {
    const listPosts = (table: PostTable) =>
      db.select().from(table).where(eq(table.ownerId, user.id)).orderBy(table.createdAt);
    return {
      listings: await listPosts(listings),
      blockedDates: await db
        .select()
        .from(blockedDates)
        .where(inArray(blockedDates.listingId, selectPostIds(db, listings, user.id))),
      housing: await listPosts(housingListings),
      requests: await listPosts(requests),
    };
  },

  async eraseRecords(transaction, userId) {
    const { db } = transaction;
    const listingIds = selectPostIds(db, listings, userId);
    await db
      .update(listings)
      .set({
        ...DELETED_POST,
        title: DELETED_POST_TITLE,
        photos: [],
        courseCode: null,
        isbn: null,
        meetLat: null,
        meetLng: null,
        meetLabel: null,
      })
      .where(eq(listings.ownerId, userId));
    await db.delete(blockedDates).where(inArray(blockedDates.listingId, listingIds));
    await detachPhotos(transaction, listingIds);

    const [housingPost] = await db
      .update(housingListings)
      .set({
        ...DELETED_POST,
        address: DELETED_POST_TITLE,
        photos: [],
        placeId: '',
        lat: 0,
        lng: 0,
      })
      .where(eq(housingListings.ownerId, userId))
      .returning({ campusId: housingListings.campusId });
    await detachPhotos(transaction, selectPostIds(db, housingListings, userId));
    if (housingPost) emitHousingUpdate(transaction, housingPost.campusId);

    await db
      .update(requests)
      .set({ ...DELETED_POST, title: DELETED_POST_TITLE, matchQuery: null })
      .where(eq(requests.ownerId, userId));
    await db
      .delete(requestMatches)
      .where(inArray(requestMatches.requestId, selectPostIds(db, requests, userId)));
  },
};
