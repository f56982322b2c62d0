import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { orders } from '@quadside/server/orders/tables';
import { createDatabase, createPool, type Database } from '@quadside/server/platform/database';
import { runEntryPoint } from '@quadside/server/platform/entryPoint';
import { createLogger } from '@quadside/server/platform/logger';
import { SetupError } from '@quadside/server/platform/settings';
import { sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { splitOpenDisputes } from '../support/orderActions';
import { listUnfinishedOrders } from '../support/orderAudit';
import { createTestResources } from '../support/testResources';
import { type Cluster, startCluster } from './cluster';
import { createMarketplace } from './marketplace';
import { pickItem } from './random';
import { startRemoteProcessor } from './remoteProcessor';
import { auditOrders, printTransitionCounts } from './report';

const ORDERS_PER_BATCH = 80;
const CONCURRENT_TRADE_COUNT = 16;
const CLOCK_JUMPS_MS = [16 * MINUTE_MS, 16 * MINUTE_MS, DAY_MS, 49 * HOUR_MS];
const MAX_SETTLING_DAYS = 40;
const POLL_INTERVAL_MS = 2_000;
const JOB_QUEUE_TIMEOUT_MS = 5 * MINUTE_MS;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      orders: { type: 'string', default: '2000' },
      'without-idempotency-keys': { type: 'boolean', default: false },
    },
  });
  const orderCount = Number(values.orders);
  // Each batch moves the clock, and more batches would outlast the members' sessions.
  if (!Number.isInteger(orderCount) || orderCount < 1 || orderCount > 3000)
    throw new SetupError(
      `--orders: expected an integer from 1 to 3000, received "${values.orders}"`,
    );
  return { orderCount, ignoresIdempotencyKeys: values['without-idempotency-keys'] };
}

/** Runs `tradeCount` trades concurrently, and kills a server process when a random one starts. */
async function runBatch(cluster: Cluster, runTrade: () => Promise<void>, tradeCount: number) {
  const killIndex = randomInt(tradeCount);
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < tradeCount) {
      const isKillDue = nextIndex++ === killIndex;
      await Promise.all([runTrade(), isKillDue && cluster.killAndRestartProcess()]);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_TRADE_COUNT }, runWorker));
}

/** Leaves every order to its timers and the moderator, then waits for the emails. */
async function settleOrders(db: Database, cluster: Cluster, moderator) {
  for (let dayCount = 0; dayCount < MAX_SETTLING_DAYS; dayCount++) {
    if ((await listUnfinishedOrders(db)).length === 0) break;
    await splitOpenDisputes(moderator);
    await cluster.advanceClock(DAY_MS);
    await sleep(POLL_INTERVAL_MS);
  }
  const deadline = Date.now() + JOB_QUEUE_TIMEOUT_MS;
  while ((await db.$count(sql`graphile_worker.jobs`)) > 0 && Date.now() < deadline)
    await sleep(POLL_INTERVAL_MS);
}

await runEntryPoint(async () => {
  const { orderCount, ignoresIdempotencyKeys } = parseOptions();
  const resources = await createTestResources();
  const pool = createPool(resources.databaseUrl, 2, createLogger('error'));
  const db = createDatabase(pool);
  const processor = await startRemoteProcessor({ ignoresIdempotencyKeys });
  const cluster = await startCluster(resources.buildEnvironment, processor.url);

  try {
    const { moderator, runTrade } = await createMarketplace(db, cluster, processor.payments);
    let killCount = 0;
    for (let startedCount = 0; startedCount < orderCount; startedCount += ORDERS_PER_BATCH) {
      await runBatch(cluster, runTrade, Math.min(ORDERS_PER_BATCH, orderCount - startedCount));
      await cluster.advanceClock(pickItem(CLOCK_JUMPS_MS));
      killCount++;
      console.log(`${await db.$count(orders)} orders, ${killCount} kills`);
    }
    processor.faults.isEnabled = false;
    await settleOrders(db, cluster, moderator);

    await printTransitionCounts(db);
    const { hasPassed, summary } = await auditOrders(db, processor.payments, resources.mailbox);
    const load = `${await db.$count(orders)} orders, ${killCount} kills, ${processor.faults.count} processor faults`;
    console.log(`${hasPassed ? 'PASS' : 'FAIL'}: ${load}; ${summary}`);
    process.exitCode = hasPassed ? 0 : 1;
  } finally {
    await cluster.stop();
    await processor.stop();
    await pool.end();
    await resources.release();
  }
});
