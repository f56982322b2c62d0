import { DAY_MS } from '@quadside/core/common';
import { searchEndpoints } from '@quadside/core/search';
import { eq, sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { answerMeetup, openThread, proposeMeetup } from '../../test/support/chat';
import { insertStreetTable, publishHousing } from '../../test/support/housing';
import { editListing, publishListing } from '../../test/support/listings';
import { countBlockedStatements, holdLock } from '../../test/support/locks';
import { listNotifications } from '../../test/support/notifications';
import { createOrderDriver, readOrder } from '../../test/support/orders';
import { setUpOrderTests } from '../../test/support/orderTestServer';
import { saveRequest } from '../../test/support/requests';
import { writeReview } from '../../test/support/safety';
import { startTestServer } from '../../test/support/testServer';
import { photos } from './media/tables';

const { server, payments, driver } = await setUpOrderTests();
await insertStreetTable(server.context, server.campus.id);

/** Makes every notification of `member` fail until the test ends. */
async function rejectNotifications(member) {
  const runStatement = (statement: string) => server.context.db.execute(sql.raw(statement));
  await runStatement(
    `alter table notifications add constraint test_fault check (user_id <> '${member.id}') not valid`,
  );
  onTestFinished(() => runStatement('alter table notifications drop constraint test_fault'));
}

it.each([
  {
    expectedTitle: 'Your housing post has ended',
    delayMs: 2 * DAY_MS,
    createDueRow: (member) => publishHousing(member, { endDate: driver.getToday() }),
  },
  {
    expectedTitle: 'Pickup at 12:30\u00a0pm',
    delayMs: 0,
    async createDueRow(member, seller) {
      const thread = await openThread(member, { listingId: (await publishListing(seller)).id });
      const proposal = { startsAt: '2027-03-01T17:30:00Z', spot: 'Gym' };
      await answerMeetup(seller, (await proposeMeetup(member, thread.id, proposal)).id);
    },
  },
  {
    expectedTitle: 'You got a 5-star review',
    delayMs: 15 * DAY_MS,
    async createDueRow(member, seller) {
      const { order } = await driver.createCompletedSale({ buyer: member, seller });
      await writeReview(seller, order.id);
    },
  },
  {
    expectedTitle: 'A listing matches your request',
    delayMs: 0,
    async createDueRow(member, seller) {
      await saveRequest(member, { title: 'Mini fridge' });
      await publishListing(seller, { title: 'Mini fridge' });
    },
  },
  {
    expectedTitle: '1 new match for “kettle”',
    delayMs: 0,
    async createDueRow(member, seller) {
      const criteria = { type: 'sale', text: 'kettle' };
      await member.call(searchEndpoints.saveSearch, { body: { criteria, hasAlert: true } });
      await publishListing(seller, { title: 'Kettle' });
    },
  },
  {
    expectedTitle: 'Price drop: Used textbook',
    delayMs: 0,
    async createDueRow(member, seller) {
      const { id } = await publishListing(seller);
      await member.call(searchEndpoints.addFavourite, { params: { id } });
      await editListing(seller, id, { unitPriceCents: 100 });
    },
  },
])(
  "sends $expectedTitle although another member's notification fails",
  async ({ expectedTitle, delayMs, createDueRow }) => {
    const [failingMember, member] = [await server.createMember(), await server.createMember()];
    await createDueRow(failingMember, await server.createMember());
    await createDueRow(member, await server.createMember());
    await rejectNotifications(failingMember);

    server.clock.advanceBy(delayMs);
    await server.instance.runSweeps();
    const [notification] = await listNotifications(member);
    expect(notification?.title).toBe(expectedTitle);
  },
);

it('deletes a backlog of more than one batch of photos in one sweep', async () => {
  const { db } = server.context;
  const member = await server.createMember();
  const { id, ...photo } = await member.uploadPhoto();
  const now = server.clock.now();
  const row = {
    ...photo,
    ownerId: member.id,
    campusId: member.campusId,
    createdAt: now,
    cleanupDueAt: now,
  };
  await db.insert(photos).values(Array(501).fill(row));

  await server.runSweeps();
  const remainingPhotos = await db.select().from(photos).where(eq(photos.ownerId, member.id));
  expect(remainingPhotos).toMatchObject([{ id }]);
});

it('applies order timers while the alert sweep is blocked', async () => {
  const environment = { SWEEP_INTERVAL_SECONDS: '0.1' };
  const sweepingServer = await startTestServer({ payments, environment });
  onTestFinished(sweepingServer.stop);
  const trade = await createOrderDriver(sweepingServer, payments).createReturnedRental();
  await holdLock(sweepingServer.context, 'lock table listing_events');
  await expect.poll(() => countBlockedStatements(sweepingServer.context)).toBe(1);

  sweepingServer.clock.advanceBy(2 * DAY_MS);
  await expect.poll(async () => (await readOrder(trade)).status).toBe('completed');
});
