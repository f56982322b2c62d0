import { DAY_MS, PAGE_SIZE } from '@quadside/core/common';
import { listingEndpoints } from '@quadside/core/listings';
import { mediaEndpoints, PHOTO_LIMIT_MESSAGE } from '@quadside/core/media';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { insertBlock } from '../../../test/support/accounts';
import { buildListingInput, editListing, publishListing } from '../../../test/support/listings';
import { startTestServer } from '../../../test/support/testServer';
import { users } from '../accounts/tables';
import { reports } from '../moderation/tables';
import { listings } from './tables';

const { saveListing, getListing, getOwnListing, unpublishListing, deleteListing } =
  listingEndpoints;
const { listOwnListings, countOwnListings, getAvailability } = listingEndpoints;
const NOT_FOUND = { status: 404 };

// This server has no `Payments` implementation.
const server = await startTestServer();
afterAll(() => server.stop());

let owner;
let viewer;
beforeEach(async () => {
  owner = await server.createMember();
  viewer = await server.createMember();
});

const toRequest = ({ id }) => ({ params: { id } });
const saveDraft = (member, fields = {}) =>
  member.call(saveListing, {
    params: { id: randomUUID() },
    body: { isDraft: true, type: 'sale', ...fields },
  });
const setStatus = (listing, status) =>
  server.context.db.update(listings).set({ status }).where(eq(listings.id, listing.id));

describe('publishing', () => {
  it('shows the listing to another member, with its text unchanged', async () => {
    const title = '<b>"Vélo" & lock</b> 🚲';
    const listing = await publishListing(owner, { title });
    expect(await viewer.call(getListing, toRequest(listing))).toMatchObject({
      title,
      status: 'active',
      unitPriceCents: 4000,
      meetSpot: { label: 'Main library', lat: 44.2284, lng: -76.4962 },
      owner: { displayName: owner.displayName },
    });
  });

  it("omits the owner's email from the detail", async () => {
    const response = await viewer.send(getListing, toRequest(await publishListing(owner)));
    expect(await response.text()).not.toContain(owner.email);
  });

  it('creates one listing when the request is sent several times at once', async () => {
    const request = { params: { id: randomUUID() }, body: await buildListingInput(owner) };
    await Promise.all(Array.from({ length: 5 }, () => owner.call(saveListing, request)));
    expect(await owner.call(countOwnListings)).toEqual([{ status: 'active', count: 1 }]);
  });

  it('stores the course code and ISBN in canonical form', async () => {
    const listing = await publishListing(owner, { courseCode: 'math-121', isbn: '0-306-40615-2' });
    expect(listing).toMatchObject({ courseCode: 'MATH 121', isbn: '9780306406157' });
  });

  it('drops the course code outside the textbook category', async () => {
    const listing = await publishListing(owner, { category: 'bikes', courseCode: 'MATH 121' });
    expect(listing.courseCode).toBeNull();
  });

  it('Acceptance check 3: Photo limit', async () => {
    const photos = await Promise.all(Array.from({ length: 9 }, () => owner.uploadPhoto()));
    await expect(
      publishListing(owner, { photoIds: photos.map((photo) => photo.id) }),
    ).rejects.toMatchObject({
      fields: { photoIds: PHOTO_LIMIT_MESSAGE },
    });
  });

  it.each([
    ['title', { title: '  ' }, 'Enter a title'],
    ['title', { title: 'x'.repeat(81) }, '80 characters'],
    ['title', { title: 'Lamp\0' }, 'hidden character'],
    ['description', { description: 'a\0b' }, 'hidden character'],
    ['photoIds', { photoIds: [] }, 'at least 1 photo'],
    ['unitPriceCents', { unitPriceCents: 1_000_001 }, '$10,000'],
    ['isbn', { isbn: '9780306406158' }, 'ISBN'],
    ['courseCode', { courseCode: 'calculus' }, 'MATH 121'],
    ['meetSpot', { meetSpot: { label: 'Toronto', lat: 43.65, lng: -79.38 } }, 'within 5 km'],
    ['depositCents', { type: 'rental', depositCents: 200_001 }, '$2,000'],
    ['minDays', { type: 'rental', minDays: 0 }, 'at least 1 day'],
    ['maxDays', { type: 'rental', maxDays: 31 }, 'at most 30 days'],
    ['maxDays', { type: 'rental', minDays: 5, maxDays: 4 }, 'shorter'],
  ])('refuses %s in %j and stores nothing', async (field, overrides, expectedText) => {
    await expect(publishListing(owner, overrides)).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.stringContaining(expectedText) },
    });
    expect(await owner.call(countOwnListings)).toEqual([]);
  });

  it("refuses another member's photo", async () => {
    const photoIds = [(await viewer.uploadPhoto()).id];
    await expect(publishListing(owner, { photoIds })).rejects.toMatchObject({ status: 400 });
  });

  it('says that paying is off when a priced listing cannot get payouts', async () => {
    const member = await server.createMember({ payoutsEnabled: false });
    await expect(publishListing(member)).rejects.toMatchObject({ code: 'payments_unavailable' });
  });

  it('publishes a free listing without payout setup', async () => {
    const member = await server.createMember({ payoutsEnabled: false });
    expect((await publishListing(member, { unitPriceCents: 0 })).status).toBe('active');
  });

  it('reports a prohibited item that an edit introduces', async () => {
    const listing = await publishListing(owner);
    await editListing(owner, listing.id, { title: 'Bottle of vodka' });
    expect(await server.context.db.$count(reports, eq(reports.targetId, listing.id))).toBe(1);
  });
});

describe('drafts', () => {
  it('saves an incomplete draft', async () => {
    const draft = await saveDraft(owner, { title: 'Desk' });
    expect(await owner.call(getOwnListing, toRequest(draft))).toMatchObject({
      status: 'draft',
      title: 'Desk',
      unitPriceCents: null,
      publishedAt: null,
    });
  });

  it('refuses to publish an incomplete draft', async () => {
    const draft = await saveDraft(owner, { title: 'Desk' });
    await expect(editListing(owner, draft.id)).rejects.toMatchObject({
      fields: { category: 'Choose a category.', meetSpot: 'Choose where to meet.' },
    });
  });

  it('hides an unpublished listing from other members', async () => {
    const request = toRequest(await publishListing(owner));
    await owner.call(unpublishListing, request);
    await expect(viewer.call(getListing, request)).rejects.toMatchObject(NOT_FOUND);
  });

  it('tells the owner who opens a draft that it is one', async () => {
    const request = toRequest(await saveDraft(owner));
    await expect(owner.call(getListing, request)).rejects.toMatchObject({
      code: 'listing_is_draft',
    });
  });

  it('has no detail for an incomplete draft that a moderator hid', async () => {
    const listing = await publishListing(owner);
    await editListing(owner, listing.id, { isDraft: true, unitPriceCents: null });
    await setStatus(listing, 'hidden');
    await expect(owner.call(getListing, toRequest(listing))).rejects.toMatchObject(NOT_FOUND);
  });

  it('keeps the first publication time when a listing is published again', async () => {
    const listing = await publishListing(owner);
    await owner.call(unpublishListing, toRequest(listing));
    server.clock.advanceBy(DAY_MS);
    expect(await editListing(owner, listing.id)).toEqual(listing);
  });
});

describe('editing', () => {
  it('reorders the photos', async () => {
    const photoIds = [(await owner.uploadPhoto()).id, (await owner.uploadPhoto()).id];
    const listing = await publishListing(owner, { photoIds });
    const { photos } = await editListing(owner, listing.id, { photoIds: photoIds.toReversed() });
    expect(photos.map((photo) => photo.id)).toEqual(photoIds.toReversed());
  });

  it('refuses to turn a published rental into a sale', async () => {
    const listing = await publishListing(owner, { type: 'rental' });
    await expect(editListing(owner, listing.id, { type: 'sale' })).rejects.toMatchObject({
      fields: { type: expect.stringContaining('new listing') },
    });
  });

  it.each(['hidden', 'sold'])('never brings back a %s listing', async (status) => {
    const listing = await publishListing(owner);
    await setStatus(listing, status);
    const expected = { code: `listing_${status}` };
    await expect(editListing(owner, listing.id)).rejects.toMatchObject(expected);
    await expect(editListing(owner, listing.id, { isDraft: true })).rejects.toMatchObject(expected);
    await expect(owner.call(unpublishListing, toRequest(listing))).rejects.toMatchObject(expected);
  });

  it("refuses to overwrite another member's listing", async () => {
    const request = {
      ...toRequest(await publishListing(owner)),
      body: await buildListingInput(viewer),
    };
    await expect(viewer.call(saveListing, request)).rejects.toMatchObject(NOT_FOUND);
  });

  it.each([getOwnListing, unpublishListing, deleteListing])(
    'refuses $method $path to another member',
    async (endpoint) => {
      const request = toRequest(await publishListing(owner));
      await expect(viewer.call(endpoint, request)).rejects.toMatchObject(NOT_FOUND);
    },
  );
});

describe('deleting', () => {
  it('refuses to reuse the id of a deleted listing', async () => {
    const request = toRequest(await publishListing(owner));
    await owner.call(deleteListing, request);
    const body = await buildListingInput(owner);
    await expect(owner.call(saveListing, { ...request, body })).rejects.toMatchObject(NOT_FOUND);
  });

  it('deletes the photos in the next sweep', async () => {
    const listing = await publishListing(owner);
    await owner.call(deleteListing, toRequest(listing));
    await server.runSweeps();
    const params = { id: listing.photos[0].id, size: 'full' };
    expect((await owner.send(mediaEndpoints.getPublicPhoto, { params })).status).toBe(404);
  });
});

describe.each([getListing, getAvailability])('$path', (endpoint) => {
  let request;
  beforeEach(async () => {
    request = toRequest(await publishListing(owner, { type: 'rental' }));
  });

  it('is not found from another campus', async () => {
    const outsider = await server.createMember({ campusId: (await server.createCampus()).id });
    await expect(outsider.call(endpoint, request)).rejects.toMatchObject(NOT_FOUND);
  });

  it('is not found for a blocked member', async () => {
    await insertBlock(server.context, owner, viewer);
    await expect(viewer.call(endpoint, request)).rejects.toMatchObject(NOT_FOUND);
  });

  it('is not found while the owner is suspended', async () => {
    await server.context.db.update(users).set({ suspended: true }).where(eq(users.id, owner.id));
    await expect(viewer.call(endpoint, request)).rejects.toMatchObject(NOT_FOUND);
  });

  it('is found only by the owner once it is hidden', async () => {
    await setStatus(request.params, 'hidden');
    await expect(viewer.call(endpoint, request)).rejects.toMatchObject(NOT_FOUND);
    expect((await owner.send(endpoint, request)).status).toBe(200);
  });
});

describe('own listings', () => {
  it("lists only the member's listings with the requested status", async () => {
    const listing = await publishListing(owner);
    await saveDraft(owner);
    await publishListing(viewer);
    const page = await owner.call(listOwnListings, { query: { status: 'active' } });
    expect(page.items).toEqual([listing]);
  });

  it('pages without repeating or skipping a listing', async () => {
    const drafts = await Promise.all(Array.from({ length: PAGE_SIZE + 2 }, () => saveDraft(owner)));
    const first = await owner.call(listOwnListings, { query: { status: 'draft' } });
    const second = await owner.call(listOwnListings, {
      query: { status: 'draft', cursor: first.nextCursor },
    });
    const listSortedIds = (items) => items.map((item) => item.id).sort();
    expect(listSortedIds([...first.items, ...second.items])).toEqual(listSortedIds(drafts));
  });
});
