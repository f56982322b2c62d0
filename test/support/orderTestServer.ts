import { afterAll, beforeEach } from 'vitest';
import { createOrderDriver, type Trade } from './orders';
import { createTestPayments } from './testPayments';
import { startTestServer } from './testServer';

/** Noon on Monday 1 March 2027 in the test campus's time zone. */
const START_TIME = '2027-03-01T17:00:00Z';

/** Starts a server with a test processor. Each test begins at START_TIME with no faults scripted. */
export async function setUpOrderTests() {
  const payments = createTestPayments();
  const server = await startTestServer({ payments });
  afterAll(server.stop);
  beforeEach(async () => {
    payments.clearFaults();
    await server.drainJobs();
    server.clock.setTime(START_TIME);
  });

  /** Moves the clock forward, then runs the sweeps and their jobs. */
  async function advanceAndSweep(durationMs: number) {
    server.clock.advanceBy(durationMs);
    await server.runSweeps();
  }

  /** Waits for queued transfers, then returns what the processor recorded for the order. */
  async function readProcessorRecord({ order }: Trade) {
    await server.drainJobs();
    return payments.getOrderRecord(order.id);
  }

  /** Returns the emails of `member` whose subject starts with `prefix`. */
  async function listEmails(member: { email: string }, prefix: string) {
    const emails = await server.listEmailsTo(member.email);
    return emails.filter((email) => email.subject.startsWith(prefix));
  }

  const driver = createOrderDriver(server, payments);
  return { server, payments, driver, advanceAndSweep, readProcessorRecord, listEmails };
}
