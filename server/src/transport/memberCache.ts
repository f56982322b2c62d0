import { LRUCache } from 'lru-cache';
import type { SessionUser } from '../accounts/sessions';

const MAX_ENTRY_COUNT = 20_000;
// Bounds how long a revoked session can read if this process misses the revocation broadcast.
const ENTRY_TTL_MS = 15_000;

export type MemberCache = ReturnType<typeof createMemberCache>;

/** Caches authorized members by session token, which saves a query on each read. */
export function createMemberCache() {
  const memberByToken = new LRUCache<string, SessionUser>({
    max: MAX_ENTRY_COUNT,
    ttl: ENTRY_TTL_MS,
  });
  let clearCount = 0;

  async function getOrLoad(
    token: string,
    loadMember: () => Promise<SessionUser>,
  ): Promise<SessionUser> {
    const cachedMember = memberByToken.get(token);
    if (cachedMember) return cachedMember;

    const clearCountBeforeLoad = clearCount;
    const member = await loadMember();
    // A revocation during the load may have made `member` stale.
    if (clearCount === clearCountBeforeLoad) memberByToken.set(token, member);
    return member;
  }

  function clear(): void {
    clearCount++;
    memberByToken.clear();
  }

  return { getOrLoad, clear };
}
