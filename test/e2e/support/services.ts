import { join } from 'node:path';
import { startDevStack } from '../../../dev/server/devStack';
import { PersistentClock } from '../../../dev/server/persistentClock';
import { drainJobs } from '../../support/jobQueue';
import { startMailbox } from '../../support/mailbox';
import { getFreePort } from '../../support/ports';

interface ServiceOptions {
  databaseUrl: string;
  dataDirectory: string;
  /** The initial time of the server's clock, which the app follows. */
  startTime: string;
}

async function reserveAddress() {
  const port = await getFreePort();
  return { host: '127.0.0.1', port, url: `http://localhost:${port}` };
}

/** Writes the clock offset that `startDevStack` restores from `dataDirectory`. */
function storeClockTime(dataDirectory: string, time: string) {
  const clock = new PersistentClock(join(dataDirectory, 'clock-offset'));
  clock.advanceBy(Date.parse(time) - clock.now().getTime());
}

/** Starts the services of `npm run dev` on free ports, and waits until they are idle. */
export async function startServices({ databaseUrl, dataDirectory, startTime }: ServiceOptions) {
  storeClockTime(dataDirectory, startTime);
  const mailbox = await startMailbox();
  const addresses = {
    api: await reserveAddress(),
    identityProvider: await reserveAddress(),
    processor: await reserveAddress(),
    controlPage: await reserveAddress(),
  };
  const devStack = await startDevStack({
    databaseUrl,
    dataDirectory,
    addresses,
    smtpUrl: mailbox.smtpUrl,
    previewUrl: process.env.PREVIEW_URL,
  });
  // Journeys make the processor fail on purpose, which logs warnings.
  devStack.server.context.logger.level = 'error';
  await devStack.server.initialSweep;
  await drainJobs(devStack.server.context.db);

  async function stop() {
    await devStack.stop();
    await mailbox.stop();
  }

  return { ...devStack, addresses, mailbox, stop };
}
