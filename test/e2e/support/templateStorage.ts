import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { SEED_TIME } from './dates';
import { startServices } from './services';

async function createStorage(templateDatabaseName?: string) {
  const database = await createTemporaryDatabase(templateDatabaseName);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'quadside-'));

  async function remove() {
    await database.drop();
    await rm(dataDirectory, { recursive: true, force: true });
  }

  return { databaseName: database.name, databaseUrl: database.url, dataDirectory, remove };
}

/** Seeds one database and data directory, and passes their names to the workers. */
export async function createTemplateStorage() {
  const storage = await createStorage();
  const services = await startServices({ ...storage, startTime: SEED_TIME });
  await services.stop();
  process.env.TEMPLATE_DATABASE_NAME = storage.databaseName;
  process.env.TEMPLATE_DATA_DIRECTORY = storage.dataDirectory;
  return storage;
}

export async function cloneTemplateStorage() {
  const storage = await createStorage(process.env.TEMPLATE_DATABASE_NAME);
  await cp(process.env.TEMPLATE_DATA_DIRECTORY, storage.dataDirectory, { recursive: true });
  return storage;
}
