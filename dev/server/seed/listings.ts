import { listingInputSchema, type ListingType } from '@quadside/core/listings';
import { toListingColumns } from '@quadside/server/listings/saveListing';
import { type ListingRow, listings } from '@quadside/server/listings/tables';
import { attachPhotos } from '@quadside/server/media/attachments';
import { getFirstRow } from '@quadside/server/platform/database';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import rentals from './listingsForRent.json' with { type: 'json' };
import sales from './listingsForSale.json' with { type: 'json' };
import type { MemberKey } from './members';
import { prerenderPictures, uploadPicture } from './pictures';
import { backdateContext, type Seed } from './seed';

/** An entry of the JSON files. Its other fields are those of `listingInputSchema`. */
interface SeedListing {
  owner: string;
  /** The icon names of each photo. */
  pictures: string[][];
}

/** The files are in feed order. Ages grow quadratically, from an hour to about a month. */
function getAgeHours(type: ListingType, index: number): number {
  return 1 + index + index ** 2 * (type === 'sale' ? 0.2 : 3);
}

function listPictures({ pictures }: Pick<SeedListing, 'pictures'>, index: number) {
  return pictures.map((icons) => ({ icons, backgroundIndex: index }));
}

async function buildListingRow(
  { context, campus, members }: Seed,
  type: ListingType,
  { owner: ownerKey, pictures, ...fields }: SeedListing,
  index: number,
): Promise<typeof listings.$inferInsert> {
  const id = randomUUID();
  const owner = members[ownerKey as MemberKey];
  const photos = [];
  for (const picture of listPictures({ pictures }, index))
    photos.push(await uploadPicture(context, owner, picture));
  await attachPhotos(context, id, photos);

  const input = listingInputSchema.parse({
    ...fields,
    type,
    isDraft: false,
    photoIds: photos.map((photo) => photo.id),
    meetSpot: campus.meetSpots[index % campus.meetSpots.length],
    blockedDates: [],
  });
  const createdAt = backdateContext(context, getAgeHours(type, index)).clock.now();
  return {
    ...toListingColumns(input),
    id,
    ownerId: owner.id,
    campusId: campus.id,
    status: 'active',
    photos,
    createdAt,
    publishedAt: createdAt,
  };
}

export async function seedListings(seed: Seed): Promise<void> {
  await prerenderPictures([...sales.flatMap(listPictures), ...rentals.flatMap(listPictures)]);
  const rows = [];
  for (const [index, sale] of sales.entries())
    rows.push(await buildListingRow(seed, 'sale', sale, index));
  for (const [index, rental] of rentals.entries())
    rows.push(await buildListingRow(seed, 'rental', rental, index));
  await seed.context.db.insert(listings).values(rows);
}

/** Returns a seeded listing, for the seed steps that follow. */
export async function getSeedListing({ context }: Seed, title: string): Promise<ListingRow> {
  return getFirstRow(await context.db.select().from(listings).where(eq(listings.title, title)));
}
