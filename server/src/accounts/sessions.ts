import { SESSION_LIFETIME_DAYS, type UserRole } from '@quadside/core/accounts';
import { DAY_MS } from '@quadside/core/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, gt, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { campuses } from '../campuses/tables';
import type { Context } from '../context';
import { definePreparedQuery } from '../platform/database';
import { generateToken, hashToken } from '../platform/tokens';
import { sessions, users } from './tables';

const SESSION_LIFETIME_MS = SESSION_LIFETIME_DAYS * DAY_MS;

/** The authenticated user of a request or socket event. */
export interface SessionUser {
  id: string;
  sessionId: string;
  campusId: string;
  timeZone: string;
  currency: string;
  role: UserRole;
  suspended: boolean;
  hasProfile: boolean;
}

const getSessionUserQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      campusId: users.campusId,
      timeZone: campuses.timeZone,
      currency: campuses.currency,
      role: users.role,
      suspended: users.suspended,
      hasProfile: isNotNull(users.rulesAcceptedAt).mapWith(Boolean),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(campuses, eq(campuses.id, users.campusId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        isNull(users.deletedAt),
      ),
    )
    .prepare('find_session_user'),
);

export async function findSessionUser(
  { db, clock }: Context,
  token: string,
): Promise<SessionUser | undefined> {
  const [user] = await getSessionUserQuery(db).execute({
    tokenHash: hashToken(token),
    now: clock.now(),
  });
  return user;
}

/** Creates a session for `userId` and returns its token. Only the token's hash is stored. */
export async function createSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME_MS);
  await db.insert(sessions).values({ userId, tokenHash: hashToken(token), expiresAt });
  return token;
}

export async function revokeSession({ db, realtime }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  realtime.disconnect(`session:${sessionId}`);
}

export async function deleteExpiredSessions({ db, clock, realtime }: Context): Promise<void> {
  const expiredSessions = await db
    .delete(sessions)
    .where(lte(sessions.expiresAt, clock.now()))
    .returning({ id: sessions.id });
  for (const { id } of expiredSessions) realtime.disconnect(`session:${id}`);
}
