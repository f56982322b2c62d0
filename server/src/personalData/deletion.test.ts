import { accountEndpoints, DELETED_MEMBER_NAME } from '@quadside/core/accounts';
import { HOUR_MS } from '@quadside/core/common';
import { listingEndpoints } from '@quadside/core/listings';
import { orderEndpoints } from '@quadside/core/orders';
import { reviewEndpoints } from '@quadside/core/reviews';
import { searchEndpoints } from '@quadside/core/search';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { deleteAccount } from '../../../test/support/accounts';
import { createActiveMember } from '../../../test/support/activeMember';
import { createListingThread, sendMessage } from '../../../test/support/chat';
import { editListing, publishListing } from '../../../test/support/listings';
import { holdLock, interleaveRequests } from '../../../test/support/locks';
import { startOidcCampus } from '../../../test/support/oidcCampus';
import { ignoreRefusal } from '../../../test/support/orderActions';
import { openDispute, readOrder, sendDecision } from '../../../test/support/orders';
import { setUpOrderTests } from '../../../test/support/orderTestServer';
import { saveRequest } from '../../../test/support/requests';
import { blockMember, decideCase, fileReport } from '../../../test/support/safety';
import { loadSignedInMember } from '../../../test/support/signIn';
import { listTablesContaining } from '../../../test/support/tables';
import { getSellerDebtCents } from '../payments/ledger';
import { enqueueJob } from '../platform/jobs';
import { hashIdentity } from '../signIn/identity';
import { deleteAccountJob } from './jobs';

const { server, payments, driver, advanceAndSweep } = await setUpOrderTests();
const { db } = server.context;
const oidcCampus = await startOidcCampus(server);
afterAll(oidcCampus.stop);

const UNSETTLED = { status: 409, code: 'unsettled_orders' };

describe('deletion is refused', () => {
  it('for both parties of a paid order', async () => {
    const { buyer, seller } = await driver.createPaidSale();
    for (const party of [buyer, seller])
      await expect(deleteAccount(party)).rejects.toMatchObject(UNSETTLED);
  });

  it('until a sale can no longer be disputed', async () => {
    const { seller } = await driver.createCompletedSale();
    await advanceAndSweep(47 * HOUR_MS);
    await expect(deleteAccount(seller)).rejects.toMatchObject(UNSETTLED);
    await advanceAndSweep(HOUR_MS);
    await expect(deleteAccount(seller)).resolves.toBeUndefined();
  });

  it('while a payout is on its way', async () => {
    payments.scriptFault('payout', 'fail', 100);
    const { seller } = await driver.createCompletedSale();
    await advanceAndSweep(49 * HOUR_MS);
    await expect(deleteAccount(seller)).rejects.toMatchObject(UNSETTLED);
  });
});

describe('after deletion', () => {
  let deleted;
  beforeAll(async () => {
    payments.clearFaults();
    deleted = await createActiveMember(server, driver);
    deleted.connection = await deleted.member.connectSocket();
    await deleteAccount(deleted.member);
    await server.runSweeps();
  });

  it("no table has the member's name, email or text", async () => {
    expect(await listTablesContaining(db, deleted.marker)).toEqual([]);
  });

  it('only emptied or shared records reference the member', async () => {
    expect(await listTablesContaining(db, deleted.member.id)).toEqual([
      'housing_listings',
      'listings',
      'meetups',
      'messages',
      'orders',
      'reports',
      'requests',
      'reviews',
      'thread_members',
      'threads',
      'users',
    ]);
  });

  it('the photos are no longer served', async () => {
    for (const { url } of deleted.photos.filter((photo) => !photo.isPrivate))
      expect((await fetch(url)).status).toBe(404);
  });

  it('the session is revoked', async () => {
    expect((await deleted.member.send(accountEndpoints.getAccount)).status).toBe(401);
  });

  it('the socket is closed', async () => {
    await expect.poll(() => deleted.connection.socket.connected).toBe(false);
  });

  it('the processor has no saved card', async () => {
    expect(await payments.listCards(deleted.member.id)).toEqual([]);
  });

  it('the review remains without its author', async () => {
    const { seller } = deleted.trade;
    const { items } = await seller.call(reviewEndpoints.listMemberReviews, {
      params: { id: seller.id },
    });
    expect(items).toMatchObject([{ text: 'Quick handover.', author: null }]);
  });

  it('the other party keeps the order and its receipts', async () => {
    const order = await readOrder(deleted.trade, 'seller');
    const receipt = await deleted.trade.seller.call(orderEndpoints.getReceipt, {
      params: { id: order.id, receiptId: order.receipts[0].id },
    });
    expect(order).toMatchObject({ status: 'completed', receipts: { length: 2 } });
    expect(JSON.stringify(receipt)).toContain(DELETED_MEMBER_NAME);
  });
});

it("deletes an account from the operator's job, and confirms it by email", async () => {
  const member = await server.createMember();
  await enqueueJob(db, deleteAccountJob, { userId: member.id });
  expect(await server.listEmailsTo(member.email)).toMatchObject([
    { subject: 'Your Quadside account was deleted' },
  ]);
});

it('lets either a deletion or a concurrent checkout succeed, never both', async () => {
  const [buyer, seller] = [await server.createMember(), await server.createMember()];
  const listing = await publishListing(seller);
  const results = await Promise.allSettled([
    driver.createHeldSale({ buyer, seller, listing }),
    deleteAccount(seller),
  ]);
  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('completes both a deletion and a concurrent message to the member', async () => {
  const { buyer, seller, threadId } = await createListingThread(server);
  const statement = 'select 1 from sessions where user_id = $1 for share';
  const releaseLock = await holdLock(server.context, statement, [seller.id]);
  const [deletion, message] = await interleaveRequests(server.context, releaseLock, [
    () => deleteAccount(seller),
    () => ignoreRefusal(sendMessage(buyer, threadId, 'Is it available?')),
  ]);
  expect([deletion.status, message.status]).toEqual(['fulfilled', 'fulfilled']);
});

it("erases a listing's title from other members' alerts and unpaid checkouts", async () => {
  const [buyer, seller] = [await server.createMember(), await server.createMember()];
  const criteria = { type: 'sale', text: 'kettle' };
  await buyer.call(searchEndpoints.saveSearch, { body: { criteria, hasAlert: true } });
  await saveRequest(buyer, { title: 'Kettle' });
  const listing = await publishListing(seller, { title: 'Kettle, call 555-0142' });
  await buyer.call(searchEndpoints.addFavourite, { params: { id: listing.id } });
  await editListing(seller, listing.id, { unitPriceCents: 1000 });
  await driver.createHeldSale({ buyer, seller, listing });
  await advanceAndSweep(HOUR_MS);

  await deleteAccount(seller);
  expect(await listTablesContaining(db, listing.title)).toEqual([]);
});

describe('signing in again after deletion', () => {
  async function createLinkedMember(overrides = {}) {
    const claims = oidcCampus.buildClaims();
    const identityHash = hashIdentity(oidcCampus.ssoProvider.issuer, claims.sub);
    return {
      claims,
      ...(await server.createMember({ campusId: oidcCampus.id, identityHash, ...overrides })),
    };
  }

  async function deleteAndSignIn(member) {
    await deleteAccount(member);
    return loadSignedInMember(server, await oidcCampus.signIn(member.claims));
  }

  it('creates a new account', async () => {
    const member = await createLinkedMember();
    expect((await deleteAndSignIn(member)).id).not.toBe(member.id);
  });

  it('does not lift a suspension', async () => {
    const [member, reporter] = [await createLinkedMember(), await createLinkedMember()];
    await fileReport(reporter, 'user', member.id);
    await decideCase(await createLinkedMember({ role: 'moderator' }), member.id, 'suspend');
    expect(await deleteAndSignIn(member)).toMatchObject({
      suspended: true,
      displayName: 'Sam Okafor',
    });
  });

  it('applies a suspension that was decided after the deletion', async () => {
    const [member, reporter] = [await createLinkedMember(), await createLinkedMember()];
    await fileReport(reporter, 'user', member.id);
    await deleteAccount(member);
    await decideCase(await createLinkedMember({ role: 'moderator' }), member.id, 'suspend');
    const returningMember = await loadSignedInMember(
      server,
      await oidcCampus.signIn(member.claims),
    );
    expect(returningMember.suspended).toBe(true);
  });

  it('does not lift a suspension after a second deletion', async () => {
    const member = await createLinkedMember({ suspended: true });
    const returningMember = { ...(await deleteAndSignIn(member)), claims: member.claims };
    expect((await deleteAndSignIn(returningMember)).suspended).toBe(true);
  });

  it('does not lift a debt', async () => {
    const [buyer, seller] = [await createLinkedMember(), await createLinkedMember()];
    const moderator = await createLinkedMember({ role: 'moderator' });
    const trade = await driver.createCompletedSale({ buyer, seller });
    await server.drainJobs();
    const { order } = await openDispute(trade);
    await sendDecision(moderator, order.disputes[0].id, { type: 'refund' });
    await advanceAndSweep(49 * HOUR_MS);
    expect(await getSellerDebtCents(server.context, (await deleteAndSignIn(seller)).id)).toBe(4000);
  });

  it('does not lift a block', async () => {
    const [member, blocker] = [await createLinkedMember(), await createLinkedMember()];
    const { id } = await publishListing(blocker);
    await blockMember(blocker, member);
    const returningMember = await deleteAndSignIn(member);
    await returningMember.call(accountEndpoints.setUpProfile, {
      body: { displayName: 'New name', programme: '', photoId: null, acceptsRules: true },
    });
    expect(
      (await returningMember.send(listingEndpoints.getListing, { params: { id } })).status,
    ).toBe(404);
  });
});
