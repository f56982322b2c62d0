import { DAY_MS, getCalendarDate } from '@quadside/core/common';
import { requestEndpoints } from '@quadside/core/requests';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { insertBlock } from '../../../test/support/accounts';
import { publishListing } from '../../../test/support/listings';
import { listNotifications } from '../../../test/support/notifications';
import { saveRequest } from '../../../test/support/requests';
import { moderateTarget } from '../../../test/support/safety';
import { createTestPayments } from '../../../test/support/testPayments';
import { startTestServer } from '../../../test/support/testServer';
import { extractItemPhrase } from './itemPhrase';

const server = await startTestServer({ payments: createTestPayments() });
afterAll(server.stop);

let owner, responder;
beforeEach(async () => {
  const { id: campusId } = await server.createCampus();
  owner = await server.createMember({ campusId });
  responder = await server.createMember({ campusId });
});

async function listTitles(member, query = {}) {
  const page = await member.call(requestEndpoints.listRequests, { query });
  return page.items.map((request) => request.title);
}

function closeRequest(member, { id }) {
  return member.call(requestEndpoints.closeRequest, { params: { id } });
}

describe('posting', () => {
  it('lists a posted request for other members', async () => {
    await saveRequest(owner);
    expect(await listTitles(responder)).toEqual(['Mini fridge']);
  });

  it('edits the request when it is saved again under the same id', async () => {
    const { id } = await saveRequest(owner);
    await saveRequest(owner, { title: 'Bar fridge' }, id);
    expect(await listTitles(responder)).toEqual(['Bar fridge']);
  });

  it("refuses an edit of another member's request", async () => {
    const { id } = await saveRequest(owner);
    await expect(saveRequest(responder, { title: 'Changed' }, id)).rejects.toMatchObject({
      status: 404,
    });
    expect(await listTitles(owner)).toEqual(['Mini fridge']);
  });

  it('refuses a wantedBy date in the past', async () => {
    await expect(saveRequest(owner, { wantedBy: '2020-01-01' })).rejects.toMatchObject({
      fields: { wantedBy: 'Choose today or a later date.' },
    });
  });

  it('lists a closed request only for its owner', async () => {
    await closeRequest(owner, await saveRequest(owner));
    expect(await listTitles(responder)).toEqual([]);
    expect(await listTitles(owner, { scope: 'mine' })).toEqual(['Mini fridge']);
  });

  it('refuses an edit of a closed request', async () => {
    const { id } = await closeRequest(owner, await saveRequest(owner));
    await expect(saveRequest(owner, {}, id)).rejects.toMatchObject({ code: 'request_not_open' });
  });
});

describe('browsing', () => {
  it('searches by prefix, ignoring case and accents', async () => {
    await saveRequest(owner, { title: 'Vélo de route' });
    await saveRequest(owner);
    expect(await listTitles(responder, { text: 'VEL' })).toEqual(['Vélo de route']);
  });

  it('omits a request after its wantedBy date', async () => {
    await saveRequest(owner, {
      wantedBy: getCalendarDate(addMilliseconds(server.clock.now(), DAY_MS), 'America/Toronto'),
    });
    server.clock.advanceBy(3 * DAY_MS);
    expect(await listTitles(responder)).toEqual([]);
  });

  it('omits the requests of a member who blocked the viewer', async () => {
    await saveRequest(owner);
    await insertBlock(server.context, owner, responder);
    expect(await listTitles(responder)).toEqual([]);
  });
});

describe('matching', () => {
  async function sweepAndListAlertTargets() {
    await server.runSweeps();
    return (await listNotifications(owner)).map((notification) => notification.target.id);
  }

  it.each([
    ['Looking for a mini fridge', 'mini fridge'],
    ['Does anyone have a lab coat, size M?', 'lab coat'],
    ['ISO: desk lamp for my room', 'desk lamp'],
    ['Textbook for CHEM 112', 'CHEM 112'],
    ['iClicker', 'iClicker'],
  ])('reduces the title %j to %j', (title, expectedPhrase) => {
    expect(extractItemPhrase(title)).toBe(expectedPhrase);
  });

  it('notifies the owner once of a new matching listing', async () => {
    await saveRequest(owner, { title: 'Looking for a mini fridge' });
    const listing = await publishListing(responder, { title: 'Danby mini fridge' });
    await server.runSweeps();
    expect(await sweepAndListAlertTargets()).toEqual([listing.id]);
  });

  it('ignores a listing that exceeds the budget', async () => {
    await saveRequest(owner, { maxBudgetCents: 5000 });
    await publishListing(responder, { title: 'Mini fridge', unitPriceCents: 5001 });
    expect(await sweepAndListAlertTargets()).toEqual([]);
  });

  it('ignores the listing of a blocked member', async () => {
    await saveRequest(owner);
    await insertBlock(server.context, owner, responder);
    await publishListing(responder, { title: 'Mini fridge' });
    expect(await sweepAndListAlertTargets()).toEqual([]);
  });

  it('emails no match to a suspended owner', async () => {
    const suspendedOwner = await server.createMember();
    await saveRequest(suspendedOwner);
    await moderateTarget(server, 'user', suspendedOwner.id, 'suspend');
    await publishListing(await server.createMember(), { title: 'Mini fridge' });
    await server.runSweeps();
    expect(await server.listEmailsTo(suspendedOwner.email)).toMatchObject([
      { subject: 'Your account is suspended' },
    ]);
  });

  it('lists a matching listing that was published before the request', async () => {
    const listing = await publishListing(responder, { title: 'Mini fridge' });
    await publishListing(responder, { title: 'Desk lamp' });
    const { id } = await saveRequest(owner);
    expect(await owner.call(requestEndpoints.listRequestMatches, { params: { id } })).toMatchObject(
      [{ id: listing.id }],
    );
  });
});
