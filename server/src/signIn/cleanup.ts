import { subMilliseconds } from 'date-fns/subMilliseconds';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { SEND_LIMIT_WINDOW_MS } from './emailCodes';
import { emailCodes, pendingIdentities, samlCacheEntries, signInAttempts } from './tables';

export async function deleteExpiredSignIns({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  for (const table of [signInAttempts, pendingIdentities, samlCacheEntries])
    await db.delete(table).where(lte(table.expiresAt, now));
  await db
    .delete(emailCodes)
    .where(lte(emailCodes.createdAt, subMilliseconds(now, SEND_LIMIT_WINDOW_MS)));
}
