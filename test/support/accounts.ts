import { randomBytes } from 'node:crypto';
import { accountEndpoints } from '@quadside/core/accounts';
import { createSession } from '@quadside/server/accounts/sessions';
import { blocks, type UserRow, users } from '@quadside/server/accounts/tables';
import { campuses } from '@quadside/server/campuses/tables';
import type { Context } from '@quadside/server/context';
import { createApiClient } from './apiClient';

const generateSuffix = () => randomBytes(4).toString('hex');

export async function insertCampus({ db }: Context, overrides = {}) {
  const slug = `campus-${generateSuffix()}`;
  const [campus] = await db
    .insert(campuses)
    .values({
      slug,
      name: 'Test University',
      city: 'Kingston',
      emailDomains: [`${slug}.test`],
      centerLat: 44.2253,
      centerLng: -76.4951,
      radiusKm: 5,
      currency: 'CAD',
      timeZone: 'America/Toronto',
      meetSpots: [{ label: 'Main library', lat: 44.2284, lng: -76.4962 }],
      active: true,
      ...overrides,
    })
    .returning();
  return campus;
}

/** Creates a session for `user`. Returns the user's row merged with an API client. */
export async function signInUser(context: Context, user: UserRow) {
  const token = await createSession(context, user.id);
  return { ...user, ...createApiClient(context.settings.publicUrl, token) };
}

/** Inserts a member who has a profile and payouts enabled, and signs them in. */
export async function insertMember(context: Context, campusId: string, overrides = {}) {
  const suffix = generateSuffix();
  const now = context.clock.now();
  const [user] = await context.db
    .insert(users)
    .values({
      campusId,
      email: `member-${suffix}@campus.test`,
      displayName: `Member ${suffix}`,
      payoutsEnabled: true,
      rulesAcceptedAt: now,
      createdAt: now,
      ...overrides,
    })
    .returning();
  return signInUser(context, user);
}

export async function insertBlock(
  { db, clock }: Context,
  blocker: { id: string },
  blocked: { id: string },
) {
  await db
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() });
}

export function deleteAccount(member) {
  return member.call(accountEndpoints.deleteAccount);
}
