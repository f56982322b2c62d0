import { searchEndpoints } from '@quadside/core/search';
import type { Context } from '@quadside/server/context';
import { listings } from '@quadside/server/listings/tables';
import { eq } from 'drizzle-orm';
import { publishListing } from './listings';
import type { TestServer } from './testServer';

/** Inserts one copy of a published listing for each of `overridesList`, faster than the API can. */
export async function insertListingCopies(
  { db }: Context,
  listingId: string,
  overridesList: object[],
) {
  const [{ id, ...columns }] = await db.select().from(listings).where(eq(listings.id, listingId));
  return db
    .insert(listings)
    .values(overridesList.map((overrides) => ({ ...columns, ...overrides })))
    .returning();
}

/** Creates a campus with a seller and a buyer, so that a test sees only its own listings. */
export async function createMarket(server: TestServer) {
  const campus = await server.createCampus();
  const createMember = (overrides = {}) =>
    server.createMember({ campusId: campus.id, ...overrides });
  const seller = await createMember();
  const buyer = await createMember();

  const publish = (title: string, overrides = {}) =>
    publishListing(seller, { title, ...overrides });
  const search = (query = {}) =>
    buyer.call(searchEndpoints.searchListings, { query: { type: 'sale', ...query } });
  const searchTitles = async (query = {}) => (await search(query)).items.map((card) => card.title);

  /** Follows the cursor to the last page. `afterPage` runs between the requests. */
  async function searchAllPages(query = {}, afterPage = async (): Promise<unknown> => undefined) {
    const cards = [];
    let cursor: string | null = null;
    do {
      const page = await search({ ...query, cursor });
      cards.push(...page.items);
      cursor = page.nextCursor;
      await afterPage();
    } while (cursor);
    return cards;
  }

  return { seller, buyer, createMember, publish, search, searchTitles, searchAllPages };
}
