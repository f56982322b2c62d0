import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@quadside/core/common';
import type { SessionUser } from '@quadside/server/accounts/sessions';
import type { CampusRow } from '@quadside/server/campuses/tables';
import type { Context } from '@quadside/server/context';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { LocalProcessor } from '../processor/startLocalProcessor';
import type { MemberKey, SeedMembers } from './members';

/** What each seed step receives. */
export interface Seed {
  context: Context;
  campus: CampusRow;
  members: SeedMembers;
  processor: LocalProcessor;
}

/** Returns `context` with its clock set back, so that an operation creates a record in the past. */
export function backdateContext(context: Context, hoursAgo: number): Context {
  return {
    ...context,
    clock: { now: () => subMilliseconds(context.clock.now(), hoursAgo * HOUR_MS) },
  };
}

/** Returns the `SessionUser` that server operations take, for a seeded member. */
export function getSessionUser({ campus, members }: Seed, memberKey: MemberKey): SessionUser {
  const { id, campusId, role, suspended } = members[memberKey];
  const { timeZone, currency } = campus;
  return {
    id,
    campusId,
    role,
    suspended,
    timeZone,
    currency,
    sessionId: randomUUID(),
    hasProfile: true,
  };
}
