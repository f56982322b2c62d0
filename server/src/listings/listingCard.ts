import type { ListingCard } from '@quadside/core/listings';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { listings } from './tables';

/** For a UUID or an enum, whose text never needs escaping. */
const addQuotes = (column: SQLWrapper) => sql`'"', ${column}, '"'`;

/** The arguments of `concat` that write each field's JSON value. */
const JSON_BY_FIELD: Record<keyof ListingCard, SQLWrapper> = {
  id: addQuotes(listings.id),
  type: addQuotes(listings.type),
  status: addQuotes(listings.status),
  title: sql`to_json(${listings.title})`,
  courseCode: sql`coalesce(to_json(${listings.courseCode}), 'null')`,
  condition: addQuotes(listings.condition),
  unitPriceCents: listings.unitPriceCents,
  coverPhoto: sql`${listings.photos} ->> 0`,
  meetLat: listings.meetLat,
  meetLng: listings.meetLng,
  ownerTrustTier: addQuotes(users.trustTier),
};

const members = Object.entries(JSON_BY_FIELD).map(
  ([name, json]) => sql`'"${sql.raw(name)}":', ${json}`,
);

/**
 * Selects a `ListingCard` as JSON text, from a published listing joined to its owner in `users`.
 * With `row_to_json`, which looks up the type of every value, a feed page takes twice as long.
 */
export const listingCardText = sql<string>`concat('{', ${sql.join(members, sql`, ',', `)}, '}')`;

export const listingCard = sql<ListingCard>`${listingCardText}::json`;
