import type { Bounds } from '@quadside/core/campuses';
import { type CalendarDate, getCalendarDate, type Page, PAGE_SIZE } from '@quadside/core/common';
import {
  type Housing,
  type HousingCard,
  type HousingFilters,
  type HousingPin,
  type HousingStatus,
  MAX_BEDROOM_FILTER,
} from '@quadside/core/housing';
import { and, between, desc, eq, gte, inArray, isNull, lte, ne, or, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import { isPostVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { createNotFoundError } from '../platform/errors';
import { housingListings, type HousingRow } from './tables';

function getStatus({ id, status, endDate }: HousingRow, today: CalendarDate): HousingStatus {
  if (status === 'deleted') throw new Error(`Housing post ${id} is deleted and has no API status`);
  return status === 'active' && endDate !== null && endDate < today ? 'expired' : status;
}

function toHousingCard(row: HousingRow, today: CalendarDate): HousingCard {
  return { ...row, status: getStatus(row, today), coverPhoto: row.photos[0] ?? null };
}

function isAvailableUntil(date: CalendarDate): SQL | undefined {
  return or(isNull(housingListings.endDate), gte(housingListings.endDate, date));
}

function isOnMap({ clock }: Context, user: SessionUser, filters: HousingFilters): SQL | undefined {
  const { kind, minRentCents, maxRentCents, bedrooms, startDate, endDate } = filters;
  const compareBedrooms = bedrooms === MAX_BEDROOM_FILTER ? gte : eq;
  return and(
    isPostVisibleTo(user, housingListings),
    eq(housingListings.status, 'active'),
    isAvailableUntil(getCalendarDate(clock.now(), user.timeZone)),
    kind === undefined ? undefined : eq(housingListings.kind, kind),
    minRentCents === undefined ? undefined : gte(housingListings.rentCents, minRentCents),
    maxRentCents === undefined ? undefined : lte(housingListings.rentCents, maxRentCents),
    bedrooms === undefined ? undefined : compareBedrooms(housingListings.bedrooms, bedrooms),
    startDate === undefined ? undefined : isAvailableUntil(startDate),
    endDate === undefined ? undefined : lte(housingListings.startDate, endDate),
  );
}

export function listHousingPins(
  context: Context,
  user: SessionUser,
  filters: HousingFilters,
): Promise<HousingPin[]> {
  const { id, lat, lng, rentCents } = housingListings;
  return (
    context.db
      .select({ id, lat, lng, rentCents })
      .from(housingListings)
      .innerJoin(users, eq(users.id, housingListings.ownerId))
      .where(isOnMap(context, user, filters))
      // Clustering depends on input order, so a stable order keeps clusters in place across refetches.
      .orderBy(housingListings.createdAt, id)
  );
}

async function listHousingCards(
  { db, clock }: Context,
  user: SessionUser,
  condition: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<HousingCard>> {
  const { createdAt, id } = housingListings;
  const rows = await db
    .select({ post: housingListings })
    .from(housingListings)
    .innerJoin(users, eq(users.id, housingListings.ownerId))
    .where(and(condition, buildBeforeCursorCondition(cursor, createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_SIZE + 1);
  const today = getCalendarDate(clock.now(), user.timeZone);
  return buildPage(
    rows,
    ({ post }) => toHousingCard(post, today),
    ({ post }) => [post.createdAt, post.id],
  );
}

export function listHousingInBounds(
  context: Context,
  user: SessionUser,
  query: HousingFilters & Bounds & { cursor?: string },
): Promise<Page<HousingCard>> {
  const condition = and(
    isOnMap(context, user, query),
    between(housingListings.lat, query.south, query.north),
    between(housingListings.lng, query.west, query.east),
  );
  return listHousingCards(context, user, condition, query.cursor);
}

export function listOwnHousing(
  context: Context,
  user: SessionUser,
  cursor: string | undefined,
): Promise<Page<HousingCard>> {
  return listHousingCards(context, user, isOwnedBy(user), cursor);
}

/** SQL condition: the post belongs to `user` and is not deleted. */
export function isOwnedBy(user: SessionUser): SQL | undefined {
  return and(eq(housingListings.ownerId, user.id), ne(housingListings.status, 'deleted'));
}

export async function getHousing(
  { db, clock }: Context,
  user: SessionUser,
  housingId: string,
): Promise<Housing> {
  const [row] = await db
    .select({ post: housingListings, owner: getMemberSummaryColumns(users) })
    .from(housingListings)
    .innerJoin(users, eq(users.id, housingListings.ownerId))
    .where(
      and(
        eq(housingListings.id, housingId),
        isPostVisibleTo(user, housingListings),
        or(inArray(housingListings.status, ['active', 'taken']), isOwnedBy(user)),
      ),
    );
  if (!row) throw createNotFoundError('place');
  const { post, owner } = row;
  const card = toHousingCard(post, getCalendarDate(clock.now(), user.timeZone));
  return { ...post, ...card, owner, createdAt: post.createdAt.toISOString() };
}
