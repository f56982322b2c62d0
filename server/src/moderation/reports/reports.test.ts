import { DAY_MS, PAGE_SIZE } from '@quadside/core/common';
import { listingEndpoints } from '@quadside/core/listings';
import { mediaEndpoints } from '@quadside/core/media';
import { moderationEndpoints } from '@quadside/core/moderation';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { openThread, sendMessage } from '../../../../test/support/chat';
import { insertStreetTable, publishHousing } from '../../../../test/support/housing';
import { editListing, publishListing } from '../../../../test/support/listings';
import { saveRequest } from '../../../../test/support/requests';
import { blockMember, decideCase, fileReport, listActions } from '../../../../test/support/safety';
import { createTestPayments } from '../../../../test/support/testPayments';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer({ payments: createTestPayments() });
afterAll(server.stop);

let createMember, moderator, reporter, subject;

// Each test has its own campus, and so its own queue.
beforeEach(async () => {
  const { id: campusId } = await server.createCampus();
  createMember = (overrides = {}) => server.createMember({ campusId, ...overrides });
  moderator = await createMember({ role: 'moderator' });
  reporter = await createMember();
  subject = await createMember();
});

function getCase(id) {
  return moderator.call(moderationEndpoints.getReportCase, { params: { id } });
}

async function listCases() {
  return (await moderator.call(moderationEndpoints.listReportCases)).items;
}

async function receiveMessage(content) {
  const listing = await publishListing(reporter);
  const thread = await openThread(subject, { listingId: listing.id });
  return sendMessage(subject, thread.id, content);
}

async function getPhotoStatus(member, photo) {
  const endpoint = photo.isPrivate ? mediaEndpoints.getPrivatePhoto : mediaEndpoints.getPublicPhoto;
  return (await member.send(endpoint, { params: { id: photo.id, size: 'full' } })).status;
}

async function reportThenDeleteListing() {
  const listing = await publishListing(subject);
  await fileReport(reporter, 'listing', listing.id);
  await subject.call(listingEndpoints.deleteListing, { params: { id: listing.id } });
  return listing;
}

describe('filing a report', () => {
  it('keeps the text of a listing that is edited afterwards', async () => {
    const { id } = await publishListing(subject, { description: 'Pay by e-transfer first' });
    await fileReport(reporter, 'listing', id);
    await editListing(subject, id, { description: 'Pay in the app' });
    expect(await getCase(id)).toMatchObject({
      snapshots: [{ text: 'Pay by e-transfer first' }],
      contentState: 'edited',
    });
  });

  it('keeps the photos of a listing that is deleted afterwards', async () => {
    const listing = await reportThenDeleteListing();
    await server.runSweeps();
    expect(await getPhotoStatus(moderator, listing.photos[0])).toBe(200);
  });

  it('copies a housing post', async () => {
    await insertStreetTable(server.context, subject.campusId);
    const { id, photos } = await publishHousing(subject);
    await fileReport(reporter, 'housing', id);
    expect((await getCase(id)).snapshots).toMatchObject([{ priceCents: 80_000, photos }]);
  });

  it('copies a request', async () => {
    const { id } = await saveRequest(subject, { title: 'Bar fridge' });
    await fileReport(reporter, 'request', id);
    expect(await getCase(id)).toMatchObject({
      snapshots: [{ title: 'Bar fridge', photos: [] }],
      contentState: 'unchanged',
    });
  });

  it('works on a message after blocking its sender', async () => {
    const message = await receiveMessage('You will regret this');
    await blockMember(reporter, subject);
    await fileReport(reporter, 'message', message.id);
    expect((await getCase(message.id)).snapshots).toMatchObject([{ text: 'You will regret this' }]);
  });

  it("copies a blocked member's messages to the reporter, and no others", async () => {
    const { threadId } = await receiveMessage('You will regret this');
    await sendMessage(reporter, threadId, 'Please stop');
    const otherListing = await publishListing(await createMember());
    const otherThread = await openThread(subject, { listingId: otherListing.id });
    await sendMessage(subject, otherThread.id, 'Is it available?');
    await blockMember(reporter, subject);

    await fileReport(reporter, 'user', subject.id);

    const [report] = (await getCase(subject.id)).reports;
    expect(report.receivedMessages).toEqual(['You will regret this']);
  });

  it('opens a chat photo to moderators', async () => {
    const photo = await subject.uploadPhoto('private');
    const message = await receiveMessage({ kind: 'photo', photoId: photo.id });
    expect(await getPhotoStatus(moderator, photo)).toBe(404);
    await fileReport(reporter, 'message', message.id);
    expect(await getPhotoStatus(moderator, photo)).toBe(200);
  });

  it("is refused for a message in other members' thread", async () => {
    const message = await receiveMessage('Hello');
    await expect(fileReport(await createMember(), 'message', message.id)).rejects.toMatchObject({
      status: 404,
    });
  });

  it("is refused for the reporter's own profile", async () => {
    await expect(fileReport(reporter, 'user', reporter.id)).rejects.toMatchObject({
      code: 'own_content',
    });
  });

  it('needs a note when the reason is "other"', async () => {
    await expect(
      fileReport(reporter, 'user', subject.id, { reason: 'other', note: ' ' }),
    ).rejects.toMatchObject({ fields: { note: 'Tell us what the problem is.' } });
  });

  it('is stored once when the request is repeated', async () => {
    await fileReport(reporter, 'user', subject.id);
    await fileReport(reporter, 'user', subject.id);
    expect(await listCases()).toMatchObject([{ reportCount: 1 }]);
  });

  it('emails the moderators when the reason is about safety', async () => {
    await fileReport(reporter, 'user', subject.id, { reason: 'unsafe' });
    expect(await server.listEmailsTo(moderator.email)).toMatchObject([
      { subject: 'An urgent report is waiting' },
    ]);
  });
});

describe('the reporter', () => {
  it('is named in nothing that the moderator or the subject receives', async () => {
    const listing = await publishListing(subject);
    await fileReport(reporter, 'listing', listing.id);
    const openCase = [await listCases(), await getCase(listing.id)];
    await decideCase(moderator, listing.id, 'hide');
    const outcome = [await listActions(moderator), await server.listEmailsTo(subject.email)];
    expect(JSON.stringify([openCase, outcome])).not.toMatch(
      new RegExp(`${reporter.id}|${reporter.displayName}|${reporter.email}`),
    );
  });

  it.each([
    ['suspend', 'We acted on your report'],
    ['dismiss_reports', 'We reviewed your report'],
  ])('hears the outcome of %s', async (action, expectedSubject) => {
    await fileReport(reporter, 'user', subject.id);
    await decideCase(moderator, subject.id, action);
    expect(await server.listEmailsTo(reporter.email)).toMatchObject([{ subject: expectedSubject }]);
  });
});

describe('the queue', () => {
  it('groups the reports of one target', async () => {
    await fileReport(reporter, 'user', subject.id);
    await fileReport(await createMember(), 'user', subject.id, { reason: 'unsafe' });
    expect(await listCases()).toMatchObject([{ reportCount: 2, reasons: ['scam', 'unsafe'] }]);
  });

  it('pages through safety cases first, then the oldest', async () => {
    const routineIds = [];
    for (let index = 0; index <= PAGE_SIZE; index++) {
      const member = await createMember();
      await fileReport(index % 2 ? reporter : subject, 'user', member.id);
      routineIds.push(member.id);
    }
    await fileReport(reporter, 'user', subject.id, { reason: 'harassment' });

    const firstPage = await moderator.call(moderationEndpoints.listReportCases);
    const secondPage = await moderator.call(moderationEndpoints.listReportCases, {
      query: { cursor: firstPage.nextCursor },
    });
    const caseIds = [...firstPage.items, ...secondPage.items].map((item) => item.id);
    expect(caseIds).toEqual([subject.id, ...routineIds]);
  });

  it('shows a moderator nothing of a report about them', async () => {
    await fileReport(reporter, 'user', moderator.id, { reason: 'harassment' });
    expect(await listCases()).toEqual([]);
    expect(await server.listEmailsTo(moderator.email)).toEqual([]);
    await expect(getCase(moderator.id)).rejects.toMatchObject({ status: 404 });
  });

  it("shows the member's earlier cases", async () => {
    const listing = await publishListing(subject);
    await fileReport(reporter, 'listing', listing.id);
    await decideCase(moderator, listing.id, 'hide');
    await fileReport(reporter, 'user', subject.id);
    expect((await getCase(subject.id)).history).toMatchObject({
      upheldReportCount: 1,
      recentActions: [{ type: 'hide' }],
    });
  });
});

describe('the prohibited-items check', () => {
  it('queues a matching listing', async () => {
    const { id } = await publishListing(subject, { title: 'Vape pen' });
    expect((await getCase(id)).reports).toMatchObject([
      { reason: 'prohibited_item', source: 'automatic' },
    ]);
  });

  it('queues a listing that is edited to match', async () => {
    const { id } = await publishListing(subject);
    await editListing(subject, id, { description: 'Comes with the test bank' });
    expect(await listCases()).toMatchObject([{ id }]);
  });

  it('queues a matching request', async () => {
    const { id } = await saveRequest(subject, { title: 'Fake ID' });
    expect(await listCases()).toMatchObject([{ id }]);
  });

  it('skips a draft', async () => {
    await publishListing(subject, { title: 'Vape pen', isDraft: true });
    expect(await listCases()).toEqual([]);
  });

  it('does not queue a dismissed match again', async () => {
    const { id } = await publishListing(subject, { title: 'Dandelion Wine, paperback' });
    await decideCase(moderator, id, 'dismiss_reports');
    await editListing(subject, id, { unitPriceCents: 500 });
    expect(await listCases()).toEqual([]);
  });
});

it('deletes the photos that a report kept 180 days after the decision', async () => {
  const listing = await reportThenDeleteListing();
  await decideCase(moderator, listing.id, 'hide');
  server.clock.advanceBy(180 * DAY_MS);
  // The first run releases the photos and the second deletes them.
  await server.runSweeps();
  await server.runSweeps();
  expect(await getPhotoStatus(server.visitor, listing.photos[0])).toBe(404);
});
