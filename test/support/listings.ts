import { listingEndpoints } from '@quadside/core/listings';
import { randomUUID } from 'node:crypto';
import type { createApiClient } from './apiClient';

type Member = Pick<ReturnType<typeof createApiClient>, 'call' | 'uploadPhoto'>;
type Overrides = Record<string, unknown>;

const SALE_DEFAULTS = {
  type: 'sale',
  title: 'Used textbook',
  category: 'textbooks',
  unitPriceCents: 4000,
};

const RENTAL_DEFAULTS = {
  title: 'Film camera',
  category: 'electronics',
  unitPriceCents: 1000,
  depositCents: 5000,
  minDays: 1,
  maxDays: 14,
  blockedDates: [],
};

/** Returns a valid body for `saveListing`. It uploads a photo unless `overrides` has `photoIds`. */
export async function buildListingInput(member: Member, overrides: Overrides = {}) {
  return {
    isDraft: false,
    description: 'Well looked after.',
    condition: 'good',
    meetSpot: { label: 'Main library', lat: 44.2284, lng: -76.4962 },
    photoIds: overrides.photoIds ?? [(await member.uploadPhoto()).id],
    ...(overrides.type === 'rental' ? RENTAL_DEFAULTS : SALE_DEFAULTS),
    ...overrides,
  };
}

/** Publishes a $40 sale or, with `type: 'rental'`, a rental at $10 a day with a $50 deposit. */
export async function publishListing(member: Member, overrides: Overrides = {}) {
  const body = await buildListingInput(member, overrides);
  return member.call(listingEndpoints.saveListing, { params: { id: randomUUID() }, body });
}

/** Applies `changes` to a listing of `member`, and publishes it if it is a draft. */
export async function editListing(member: Member, listingId: string, changes: Overrides = {}) {
  const params = { id: listingId };
  const listing = await member.call(listingEndpoints.getOwnListing, { params });
  const photoIds = listing.photos.map((photo) => photo.id);
  return member.call(listingEndpoints.saveListing, {
    params,
    body: { ...listing, photoIds, isDraft: false, ...changes },
  });
}
