import { users } from '@quadside/server/accounts/tables';
import { eq } from 'drizzle-orm';
import { startDevStack } from '../../../dev/server/devStack';
import type { MemberKey } from '../../../dev/server/seed/members';
import { MAIN_CAMPUS_DOMAIN } from '../../../dev/server/seed/testDomains';
import { signInUser } from '../../support/accounts';
import { drainJobs } from '../../support/jobQueue';
import { getFreePort } from '../../support/ports';
import { createTestResources } from '../../support/testResources';
import { runSweepsAndJobs } from '../../support/testServer';

async function reserveAddress() {
  const port = await getFreePort();
  return { host: '127.0.0.1', port, url: `http://localhost:${port}` };
}

export type JourneyStack = Awaited<ReturnType<typeof startJourneyStack>>;

/** Starts what `npm run dev` starts, on free ports and a throwaway, seeded database. */
export async function startJourneyStack() {
  const { databaseUrl, mailbox, directory, release } = await createTestResources();
  const addresses = {
    api: await reserveAddress(),
    identityProvider: await reserveAddress(),
    processor: await reserveAddress(),
    controlPage: await reserveAddress(),
  };
  const devStack = await startDevStack({
    databaseUrl,
    smtpUrl: mailbox.smtpUrl,
    previewUrl: process.env.PREVIEW_URL,
    dataDirectory: directory,
    addresses,
  });
  const { context } = devStack.server;

  return {
    ...devStack,
    addresses,
    context,

    /** Creates a session for a seeded member. Returns the user's row merged with an API client. */
    async signInMember(memberKey: MemberKey) {
      const [user] = await context.db
        .select()
        .from(users)
        .where(eq(users.email, `${memberKey}@${MAIN_CAMPUS_DOMAIN}`));
      return signInUser(context, user);
    },

    /** Advances the clock, then runs the sweeps and the jobs that became due. */
    async advanceClock(durationMs: number) {
      devStack.clock.advanceBy(durationMs);
      await runSweepsAndJobs(devStack.server);
    },

    async listEmailsTo(address: string) {
      await drainJobs(context.db);
      return mailbox.listEmailsTo(address);
    },

    async stop() {
      await devStack.stop();
      await release();
    },
  };
}
