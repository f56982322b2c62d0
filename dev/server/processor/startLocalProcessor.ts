import { startPageServer } from '../pageServer';
import type { ServiceAddress } from '../serviceAddress';
import { createProcessor } from './processor';
import { registerSetupPages } from './setupPages';
import { openStoredRecords } from './storedRecords';

export type LocalProcessor = Awaited<ReturnType<typeof startLocalProcessor>>;

/** Starts a processor that keeps its records in `databaseUrl` and serves its pages at `address`. */
export async function startLocalProcessor(address: ServiceAddress, databaseUrl: string) {
  const storage = await openStoredRecords(databaseUrl);
  const processor = createProcessor({ pagesUrl: address.url, records: storage.records });
  const pageServer = await startPageServer(address, (app) => registerSetupPages(app, processor));

  async function stop(): Promise<void> {
    await pageServer.stop();
    await storage.close();
  }

  return { ...processor, stop };
}
