import type { UserRole } from '@quadside/core/accounts';
import { and, arrayOverlaps, eq, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { streets } from '../geocoding/tables';
import { type Database, getFirstRow } from '../platform/database';
import { SetupError } from '../platform/settings';
import { runDatabaseTransaction } from '../platform/transactions';
import type { CampusData } from './campusDirectory';
import { type CampusRow, campuses } from './tables';

export function listAllCampuses(db: Database): Promise<CampusRow[]> {
  return db.select().from(campuses).orderBy(campuses.slug);
}

export async function getCampusBySlug(db: Database, slug: string): Promise<CampusRow> {
  const rows = await listAllCampuses(db);
  const campus = rows.find((row) => row.slug === slug.toLowerCase());
  if (campus) return campus;
  const slugs = rows.map((row) => row.slug).join(', ') || 'none';
  throw new SetupError(`Unknown campus "${slug}". Known campuses: ${slugs}.`);
}

async function assertDomainsUnused(db: Database, { slug, emailDomains }: CampusData) {
  const [other] = await db
    .select()
    .from(campuses)
    .where(and(ne(campuses.slug, slug), arrayOverlaps(campuses.emailDomains, emailDomains)));
  if (!other) return;
  const domain = emailDomains.find((candidate) => other.emailDomains.includes(candidate));
  throw new SetupError(`The email domain ${domain} already belongs to campus "${other.slug}".`);
}

async function assertUpdateAllowed(db: Database, { slug, ssoProvider, currency }: CampusData) {
  const [existing] = await db.select().from(campuses).where(eq(campuses.slug, slug));
  if (!existing) return;
  if (existing.active && !ssoProvider)
    throw new SetupError(
      `Campus "${slug}" is active, so its campus.json must have an ssoProvider.`,
    );
  if (
    currency !== existing.currency &&
    (await db.$count(users, eq(users.campusId, existing.id))) > 0
  )
    throw new SetupError(
      `Campus "${slug}" has members, so its currency must stay ${existing.currency}.`,
    );
}

/** Inserts an inactive campus, or updates the one with the same slug. Replaces its street table. */
export function saveCampus(db: Database, data: CampusData): Promise<CampusRow> {
  const { center, streets: streetTable, ...fields } = data;
  const values = { ...fields, centerLat: center.lat, centerLng: center.lng };
  return runDatabaseTransaction(db, async (transaction) => {
    await assertDomainsUnused(transaction, data);
    await assertUpdateAllowed(transaction, data);
    const campus = getFirstRow(
      await transaction
        .insert(campuses)
        .values(values)
        .onConflictDoUpdate({ target: campuses.slug, set: values })
        .returning(),
    );

    const scope = { campusId: campus.id, source: 'street_table' } as const;
    await transaction
      .delete(streets)
      .where(and(eq(streets.campusId, scope.campusId), eq(streets.source, scope.source)));
    if (streetTable.length > 0)
      await transaction
        .insert(streets)
        .values(streetTable.map((street) => ({ ...street, ...scope })));
    return campus;
  });
}

export async function activateCampus(db: Database, campus: CampusRow): Promise<void> {
  if (!campus.ssoProvider) {
    throw new SetupError(
      `Campus "${campus.slug}" has no sign-on provider. Add ssoProvider to its campus.json, then run "add" again.`,
    );
  }
  await db.update(campuses).set({ active: true }).where(eq(campuses.id, campus.id));
}

/** Existing sessions stay valid, so members can finish their open orders. */
export async function deactivateCampus(db: Database, campus: CampusRow): Promise<void> {
  await db.update(campuses).set({ active: false }).where(eq(campuses.id, campus.id));
}

export async function getUserIdByEmail(db: Database, slug: string, email: string): Promise<string> {
  const campus = await getCampusBySlug(db, slug);
  const [user, ...others] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.campusId, campus.id), sql`lower(${users.email}) = lower(${email.trim()})`));
  if (!user) throw new SetupError(`Campus "${campus.slug}" has no account for ${email}.`);
  // Accounts are keyed on the sign-on identity, and a school can reassign an address.
  if (others.length > 0)
    throw new SetupError(
      `Campus "${campus.slug}" has more than one account for ${email}. Nothing was changed.`,
    );
  return user.id;
}

export async function setUserRole(db: Database, userId: string, role: UserRole): Promise<void> {
  await db.update(users).set({ role }).where(eq(users.id, userId));
}
