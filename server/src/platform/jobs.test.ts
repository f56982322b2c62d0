import { runOnce } from 'graphile-worker';
import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { sendTransferJob } from '../payments/transfers';
import { createDatabase, createPool } from './database';
import { enqueueJob } from './jobs';
import { createWorkerLogger } from './jobWorker';
import { createLogger } from './logger';
import { enqueueEmail, sendEmailJob } from './mail';
import { migrateDatabase } from './migrations';

it('runs a transfer before an email that was queued earlier', async () => {
  const logger = createLogger('silent');
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, 2, logger);
  onTestFinished(() => pool.end().then(database.drop));
  await migrateDatabase(pool, logger);
  const db = createDatabase(pool);
  await enqueueEmail(db, 'member@campus.test', { subject: '', heading: '', paragraphs: [] });
  await enqueueJob(db, sendTransferJob, { transferId: randomUUID() });

  const jobNames = [];
  const recordJob = (_payload, { job }) => void jobNames.push(job.task_identifier);
  await runOnce({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    taskList: { [sendEmailJob.name]: recordJob, [sendTransferJob.name]: recordJob },
  });

  expect(jobNames).toEqual([sendTransferJob.name, sendEmailJob.name]);
});
