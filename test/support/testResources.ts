import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { startMailbox } from './mailbox';

/** Creates the throwaway database, mailbox and directory that one server needs. */
export async function createTestResources() {
  const database = await createTemporaryDatabase();
  const mailbox = await startMailbox();
  const directory = await mkdtemp(join(tmpdir(), 'quadside-'));

  /** Returns the environment variables of a server that listens on `port`. */
  function buildEnvironment(port: number) {
    return {
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'hello@quadside.test',
      CONTACT_EMAIL: 'help@quadside.test',
      MEDIA_DIRECTORY: directory,
      LOG_LEVEL: 'error',
    };
  }

  async function release() {
    await mailbox.stop();
    await database.drop();
    await rm(directory, { recursive: true, force: true });
  }

  return { databaseUrl: database.url, mailbox, directory, buildEnvironment, release };
}
