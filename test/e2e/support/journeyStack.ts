import { users } from '@quadside/server/accounts/tables';
import { getCampus } from '@quadside/server/campuses/campuses';
import { eq } from 'drizzle-orm';
import { getMemberEmail, type MemberKey } from '../../../dev/server/seed/members';
import { insertMember, signInUser } from '../../support/accounts';
import { drainJobs } from '../../support/jobQueue';
import { createOrderDriver } from '../../support/orders';
import { runSweepsAndJobs } from '../../support/testServer';
import { START_TIME } from './dates';
import { startServices } from './services';
import { cloneTemplateStorage } from './templateStorage';

export type JourneyStack = Awaited<ReturnType<typeof startJourneyStack>>;
/** A user's row merged with an API client. */
export type Member = Awaited<ReturnType<typeof signInUser>>;

/** Starts the services on a copy of the seeded template, and returns a test's controls for them. */
export async function startJourneyStack() {
  const storage = await cloneTemplateStorage();
  const services = await startServices({ ...storage, startTime: START_TIME });
  const { server, clock, processor, mailbox, addresses } = services;
  const { context } = server;

  async function getSeededUser(memberKey: MemberKey) {
    const email = getMemberEmail(memberKey);
    const [user] = await context.db.select().from(users).where(eq(users.email, email));
    return user;
  }

  const campus = await getCampus(context, (await getSeededUser('buyer')).campusId);
  const createMember = (overrides = {}) => insertMember(context, campus.id, overrides);

  return {
    addresses,
    clock,
    context,
    createMember,
    orderDriver: createOrderDriver({ createMember, clock, campus }, processor),

    async signInMember(memberKey: MemberKey) {
      return signInUser(context, await getSeededUser(memberKey));
    },

    runSweeps: () => runSweepsAndJobs(server),

    /** Advances the clock, then runs the sweeps and the jobs that became due. */
    async advanceClock(durationMs: number) {
      clock.advanceBy(durationMs);
      await runSweepsAndJobs(server);
    },

    async listEmailsTo(address: string) {
      await drainJobs(context.db);
      return mailbox.listEmailsTo(address);
    },

    async stop() {
      await services.stop();
      await storage.remove();
    },
  };
}
