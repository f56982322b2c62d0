import type { CacheProvider } from '@node-saml/node-saml';
import { HOUR_MS } from '@quadside/core/common';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { samlCacheEntries } from './tables';

const REQUEST_ID_LIFETIME_MS = HOUR_MS;

/** Stores node-saml's replay protection in PostgreSQL, so that it holds across processes. */
export function createSamlCache({ db, clock }: Context): CacheProvider {
  async function insertEntry(key: string, value: string, expiresAtMs: number): Promise<boolean> {
    const rows = await db
      .insert(samlCacheEntries)
      .values({ key, value, expiresAt: new Date(expiresAtMs) })
      .onConflictDoNothing()
      .returning();
    return rows.length > 0;
  }

  async function deleteEntry(key: string | null): Promise<string | null> {
    if (key === null) return null;
    const [entry] = await db
      .delete(samlCacheEntries)
      .where(eq(samlCacheEntries.key, key))
      .returning();
    return entry?.value ?? null;
  }

  return {
    async saveAsync(key, value) {
      const createdAt = clock.now().getTime();
      const isInserted = await insertEntry(key, value, createdAt + REQUEST_ID_LIFETIME_MS);
      return isInserted ? { value, createdAt } : null;
    },
    async getAsync(key) {
      const [entry] = await db.select().from(samlCacheEntries).where(eq(samlCacheEntries.key, key));
      return entry?.value ?? null;
    },
    saveIfAbsentAsync: insertEntry,
    consumeAsync: deleteEntry,
    removeAsync: deleteEntry,
  };
}
