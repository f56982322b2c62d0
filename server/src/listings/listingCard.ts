import type { Condition } from '@quadside/core/listings';
import type { Photo } from '@quadside/core/media';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { listings } from './tables';

/**
 * Selects a `ListingCard` from `listings` joined to its owner in `users`. It is valid only for
 * published listings, whose nullable draft columns are all set.
 */
export const listingCardColumns = {
  id: listings.id,
  type: listings.type,
  status: listings.status,
  title: listings.title,
  courseCode: listings.courseCode,
  condition: sql<Condition>`${listings.condition}`,
  unitPriceCents: sql<number>`${listings.unitPriceCents}`,
  coverPhoto: sql<Photo>`${listings.photos} -> 0`,
  meetLat: sql<number>`${listings.meetLat}`,
  meetLng: sql<number>`${listings.meetLng}`,
  ownerTrustTier: users.trustTier,
};
