import { PAGE_SIZE } from '@quadside/core/common';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { publishListing } from '../../../../test/support/listings';
import { insertListingCopies } from '../../../../test/support/search';
import { startTestServer } from '../../../../test/support/testServer';
import { users } from '../../accounts/tables';
import { runTransaction } from '../../context';
import { searchListings } from './feed';

const MEMBER_COUNT = 2000;

const server = await startTestServer();
afterAll(server.stop);

/** Gives each of MEMBER_COUNT new members one listing. Every tenth is in the music category. */
async function fillCampus(member) {
  const { db } = server.context;
  const profile = { campusId: member.campusId, displayName: 'Owner', createdAt: new Date() };
  const owners = await db.insert(users).values(Array(MEMBER_COUNT).fill(profile)).returning();
  const listing = await publishListing(member, { unitPriceCents: 0 });
  await insertListingCopies(
    server.context,
    listing.id,
    owners.map(({ id }, index) => ({ ownerId: id, category: index % 10 ? 'other' : 'music' })),
  );
  await db.execute(sql`analyze`);
}

async function countListingRowsRead({ db }) {
  const { rows } = await db.execute(
    sql`select seq_tup_read + idx_tup_fetch as count
      from pg_stat_xact_user_tables where relname = 'listings'`,
  );
  return Number(rows[0].count);
}

it('reads about one page of listings for a feed page of a mid-sized campus', async () => {
  const member = await server.createMember();
  await fillCampus(member);

  const rowCount = await runTransaction(server.context, async (transaction) => {
    const initialCount = await countListingRowsRead(transaction);
    await searchListings(transaction, member, { type: 'sale', category: 'music', sort: 'newest' });
    return (await countListingRowsRead(transaction)) - initialCount;
  });

  expect(rowCount).toBeGreaterThan(PAGE_SIZE);
  expect(rowCount).toBeLessThan(2 * PAGE_SIZE);
});
