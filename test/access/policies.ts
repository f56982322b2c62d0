import { insertBlock } from '../support/accounts';
import type { TestServer } from '../support/testServer';

/** Returns a new caller of each kind, so that a destructive route cannot affect the next test. */
export async function createCallers(
  server: TestServer,
  owner: { id: string },
  otherCampusId: string,
) {
  const blocked = await server.createMember();
  const blocker = await server.createMember();
  await insertBlock(server.context, owner, blocked);
  await insertBlock(server.context, blocker, owner);
  return {
    visitor: server.visitor,
    blocked,
    blocker,
    suspended: await server.createMember({ suspended: true }),
    otherCampusMember: await server.createMember({ campusId: otherCampusId }),
    otherCampusModerator: await server.createMember({ campusId: otherCampusId, role: 'moderator' }),
    unrelated: await server.createMember(),
  };
}

type CallerKind = keyof Awaited<ReturnType<typeof createCallers>>;

/** `allowed` stands for any status below 400. */
type Outcome = 'allowed' | number;

export type Policy = Record<CallerKind, Outcome>;

function buildPolicy(outcome: Outcome, exceptions: Partial<Policy> = {}): Policy {
  return {
    visitor: outcome,
    blocked: outcome,
    blocker: outcome,
    suspended: outcome,
    otherCampusMember: outcome,
    otherCampusModerator: outcome,
    unrelated: outcome,
    ...exceptions,
  };
}

const SESSION_REQUIRED = { visitor: 401 };
const MEMBER_REQUIRED = { visitor: 401, suspended: 403 };

/** The outcome that each kind of caller must get. */
export const POLICIES = {
  public: buildPolicy('allowed'),
  /** A sign-in step, sent without the secret of the step before it. A session does not help. */
  signInStep: buildPolicy(400),
  /** The caller's own data, which a suspension leaves them. */
  anySession: buildPolicy('allowed', SESSION_REQUIRED),
  /** The caller's own data. */
  anyMember: buildPolicy('allowed', MEMBER_REQUIRED),
  /** A list that has the owner's posts for the unrelated member, and for nobody else. */
  campusList: buildPolicy('allowed', MEMBER_REQUIRED),
  campusRecord: buildPolicy(404, { ...MEMBER_REQUIRED, unrelated: 'allowed' }),
  /** Reporting and blocking, which a block must not prevent. */
  campusRecordAcrossBlock: buildPolicy('allowed', {
    ...MEMBER_REQUIRED,
    otherCampusMember: 404,
    otherCampusModerator: 404,
  }),
  /** A draft or a hidden post. */
  unpublishedPost: buildPolicy(404, MEMBER_REQUIRED),
  privateRecord: buildPolicy(404, MEMBER_REQUIRED),
  /** A private record that its parties can still read while suspended. */
  privateSessionRecord: buildPolicy(404, SESSION_REQUIRED),
  moderatorList: buildPolicy(403, { ...SESSION_REQUIRED, otherCampusModerator: 'allowed' }),
  moderatorRecord: buildPolicy(403, { ...SESSION_REQUIRED, otherCampusModerator: 404 }),
} satisfies Record<string, Policy>;

export type PolicyName = keyof typeof POLICIES;
