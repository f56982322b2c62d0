import { accountEndpoints } from '@quadside/core/accounts';
import { housingEndpoints } from '@quadside/core/housing';
import { listingEndpoints } from '@quadside/core/listings';
import { safetyEndpoints } from '@quadside/core/moderation';
import { requestEndpoints } from '@quadside/core/requests';
import { afterAll, describe, expect, it } from 'vitest';
import { insertStreetTable, publishHousing } from '../../../../test/support/housing';
import { editListing, publishListing } from '../../../../test/support/listings';
import { createOrderDriver, readListingStatus, readOrder } from '../../../../test/support/orders';
import { saveRequest } from '../../../../test/support/requests';
import { decideCase, fileReport, listActions, undoAction } from '../../../../test/support/safety';
import { createTestPayments } from '../../../../test/support/testPayments';
import { startTestServer } from '../../../../test/support/testServer';

const payments = createTestPayments();
const server = await startTestServer({ payments });
const driver = createOrderDriver(server, payments);
const moderator = await server.createMember({ role: 'moderator' });
await insertStreetTable(server.context, server.campus.id);
afterAll(server.stop);

/** Reports a target, applies `action` to it and returns the log entry. */
async function decideNewCase(type, id, action, reason = undefined) {
  await fileReport(await server.createMember(), type, id);
  await decideCase(moderator, id, action, reason);
  return (await listActions(moderator))[0];
}

async function createListing() {
  const seller = await server.createMember();
  return { seller, listing: await publishListing(seller) };
}

const getAccount = (member) => member.call(accountEndpoints.getAccount);

async function getListingResponseStatus({ id }) {
  const viewer = await server.createMember();
  return (await viewer.send(listingEndpoints.getListing, { params: { id } })).status;
}

describe('every decision', () => {
  it('needs a reason', async () => {
    const { listing } = await createListing();
    await expect(decideNewCase('listing', listing.id, 'hide', ' ')).rejects.toMatchObject({
      fields: { reason: 'Give a reason for your decision.' },
    });
  });

  it('is logged with its moderator and reason', async () => {
    const { listing, seller } = await createListing();
    expect(await decideNewCase('listing', listing.id, 'hide', 'Stock photos.')).toMatchObject({
      type: 'hide',
      moderatorName: moderator.displayName,
      subjectName: seller.displayName,
      reason: 'Stock photos.',
    });
  });

  it('is applied once when two moderators decide at the same instant', async () => {
    const { listing, seller } = await createListing();
    const otherModerator = await server.createMember({ role: 'moderator' });
    await fileReport(await server.createMember(), 'listing', listing.id);
    const results = await Promise.allSettled([
      decideCase(moderator, listing.id, 'hide'),
      decideCase(otherModerator, listing.id, 'suspend'),
    ]);
    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'already_decided' } },
    ]);
    expect((await getAccount(seller)).upheldReportCount).toBe(1);
  });

  it('is refused for the moderator who filed the report', async () => {
    const { listing } = await createListing();
    await fileReport(moderator, 'listing', listing.id);
    await expect(decideCase(moderator, listing.id, 'hide')).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  it('is refused for the moderator who was reported', async () => {
    await expect(decideNewCase('user', moderator.id, 'dismiss_reports')).rejects.toMatchObject({
      status: 404,
    });
  });

  it.each(['hide', 'suspend'])('emails the reason for %s to the member', async (action) => {
    const { listing, seller } = await createListing();
    await decideNewCase('listing', listing.id, action, 'Stock photos.');
    const [email] = await server.listEmailsTo(seller.email);
    expect(email.text).toContain('Reason: Stock photos.');
  });
});

it('tells a member nothing about a dismissed report', async () => {
  const member = await server.createMember();
  await decideNewCase('user', member.id, 'dismiss_reports');
  expect(await server.listEmailsTo(member.email)).toEqual([]);
});

describe('hiding', () => {
  it('makes a listing not found', async () => {
    const { listing } = await createListing();
    await decideNewCase('listing', listing.id, 'hide');
    expect(await getListingResponseStatus(listing)).toBe(404);
  });

  it('refunds an uncollected order', async () => {
    const trade = await driver.createPaidSale();
    await decideNewCase('listing', trade.listing.id, 'hide');
    await server.drainJobs();
    expect(payments.getOrderRecord(trade.order.id).refundedCents).toBe(4200);
  });

  it('leaves the listing hidden when its order is cancelled', async () => {
    const trade = await driver.createPaidSale();
    await decideNewCase('listing', trade.listing.id, 'hide');
    expect(await readListingStatus(trade)).toBe('hidden');
  });

  it('cannot be reversed by the owner publishing again', async () => {
    const { listing, seller } = await createListing();
    await decideNewCase('listing', listing.id, 'hide');
    await expect(editListing(seller, listing.id)).rejects.toMatchObject({ status: 409 });
  });

  it('is refused for a member', async () => {
    const member = await server.createMember();
    await expect(decideNewCase('user', member.id, 'hide')).rejects.toMatchObject({
      message: 'Only a post can be hidden.',
    });
  });

  it('counts several reports of one target as one upheld report', async () => {
    const { listing, seller } = await createListing();
    await fileReport(await server.createMember(), 'listing', listing.id);
    await decideNewCase('listing', listing.id, 'hide');
    expect((await getAccount(seller)).upheldReportCount).toBe(1);
  });

  it('lowers the tier at the third upheld report, until it is undone', async () => {
    const seller = await server.createMember({
      completedTrades: 20,
      ratingAvg: 5,
      upheldReportCount: 2,
    });
    const action = await decideNewCase('listing', (await publishListing(seller)).id, 'hide');
    expect((await getAccount(seller)).trustTier).toBe('trusted');
    await undoAction(moderator, action.id);
    expect((await getAccount(seller)).trustTier).toBe('top');
  });
});

describe.each([
  {
    type: 'housing',
    savePost: (owner, id) => publishHousing(owner, { id }),
    readEndpoint: housingEndpoints.getHousing,
  },
  {
    type: 'request',
    savePost: (owner, id) => saveRequest(owner, {}, id),
    readEndpoint: requestEndpoints.getRequest,
  },
])('a hidden $type post', ({ type, savePost, readEndpoint }) => {
  async function createHiddenPost() {
    const owner = await server.createMember();
    const { id } = await savePost(owner, undefined);
    return { owner, id, action: await decideNewCase(type, id, 'hide') };
  }

  async function getResponseStatus(id) {
    return (await (await server.createMember()).send(readEndpoint, { params: { id } })).status;
  }

  it('stays hidden when its owner saves it again', async () => {
    const { owner, id } = await createHiddenPost();
    await expect(savePost(owner, id)).rejects.toThrow();
    expect(await getResponseStatus(id)).toBe(404);
  });

  it('is visible after an undo', async () => {
    const { id, action } = await createHiddenPost();
    await undoAction(moderator, action.id);
    expect(await getResponseStatus(id)).toBe(200);
  });
});

describe('suspending', () => {
  it('closes the open sockets of the member', async () => {
    const member = await server.createMember();
    const { socket } = await member.connectSocket();
    await decideNewCase('user', member.id, 'suspend');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it("hides the member's posts", async () => {
    const { listing, seller } = await createListing();
    await decideNewCase('user', seller.id, 'suspend');
    expect(await getListingResponseStatus(listing)).toBe(404);
  });

  it.each(['buyer', 'seller'])('cancels an uncollected order of the %s', async (role) => {
    const trade = await driver.createPaidSale();
    await decideNewCase('user', trade[role].id, 'suspend');
    expect((await readOrder(trade, role)).status).toBe('cancelled');
  });

  it('sends a rental under way to the dispute queue', async () => {
    const trade = await driver.createPickedUpRental();
    await decideNewCase('user', trade.buyer.id, 'suspend');
    expect((await readOrder(trade)).disputes).toMatchObject([{ reason: 'suspension' }]);
  });

  it('lets the member read the reason', async () => {
    const member = await server.createMember();
    await decideNewCase('user', member.id, 'suspend', 'Threats in chat.');
    const { suspension } = await member.call(safetyEndpoints.getSuspension);
    expect(suspension.reason).toBe('Threats in chat.');
  });
});

describe('undoing', () => {
  it.each([
    ['createPaidSale', 'active'],
    ['createCompletedSale', 'sold'],
  ])('restores the listing of %s as %s', async (createTrade, expectedStatus) => {
    const trade = await driver[createTrade]();
    const action = await decideNewCase('listing', trade.listing.id, 'hide');
    await undoAction(moderator, action.id);
    expect(await readListingStatus(trade)).toBe(expectedStatus);
  });

  it('restores a sale that was refunded while hidden as a draft', async () => {
    const trade = await driver.createDisputedSale();
    const action = await decideNewCase('listing', trade.listing.id, 'hide');
    await driver.decideDispute(trade, { type: 'refund' });
    await undoAction(moderator, action.id);
    expect(await readListingStatus(trade)).toBe('draft');
  });

  it("restores a suspended member's posts", async () => {
    const { listing, seller } = await createListing();
    const action = await decideNewCase('user', seller.id, 'suspend');
    await undoAction(moderator, action.id);
    expect(await getListingResponseStatus(listing)).toBe(200);
  });

  it('leaves a member suspended by another case', async () => {
    const { listing, seller } = await createListing();
    await decideNewCase('listing', listing.id, 'suspend');
    const action = await decideNewCase('user', seller.id, 'suspend');
    await undoAction(moderator, action.id);
    expect((await getAccount(seller)).suspended).toBe(true);
  });

  it('is refused the second time', async () => {
    const { listing } = await createListing();
    const action = await decideNewCase('listing', listing.id, 'hide');
    await undoAction(moderator, action.id);
    await expect(undoAction(moderator, action.id)).rejects.toMatchObject({
      code: 'already_decided',
    });
  });

  it('is refused for the moderator whose listing was hidden', async () => {
    const owner = await server.createMember({ role: 'moderator' });
    const action = await decideNewCase('listing', (await publishListing(owner)).id, 'hide');
    await expect(undoAction(owner, action.id)).rejects.toMatchObject({ status: 404 });
  });
});
