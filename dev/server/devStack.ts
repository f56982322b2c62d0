import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createLogger } from '@quadside/server/platform/logger';
import { parseSettings } from '@quadside/server/platform/settings';
import { startServer } from '@quadside/server/startServer';
import prettyPrint from 'pino-pretty';
import { startControlPage } from './controlPage';
import { linkIdentityProvider } from './identityProvider/linkIdentityProvider';
import { startIdentityProvider } from './identityProvider/startIdentityProvider';
import { TEST_LOGINS } from './identityProvider/testLogins';
import { PersistentClock } from './persistentClock';
import { startLocalProcessor } from './processor/startLocalProcessor';
import { seedOnce } from './seed/seedOnce';
import type { ServiceAddress } from './serviceAddress';

interface DevStackOptions {
  databaseUrl: string;
  smtpUrl: string;
  previewUrl: string;
  /** Holds the uploaded photos and the clock offset. */
  dataDirectory: string;
  addresses: Record<'api' | 'identityProvider' | 'processor' | 'controlPage', ServiceAddress>;
}

/** Starts the production server with the development stand-ins, and seeds an empty database. */
export async function startDevStack({
  databaseUrl,
  smtpUrl,
  previewUrl,
  dataDirectory,
  addresses,
}: DevStackOptions) {
  await mkdir(dataDirectory, { recursive: true });
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    HOST: addresses.api.host,
    PORT: String(addresses.api.port),
    PUBLIC_URL: addresses.api.url,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'hello@quadside.test',
    CONTACT_EMAIL: 'help@quadside.test',
    MEDIA_DIRECTORY: join(dataDirectory, 'media'),
    WEB_ORIGINS: [previewUrl, previewUrl.replace('localhost', '127.0.0.1')].join(','),
    SWEEP_INTERVAL_SECONDS: '5',
  });

  const clock = new PersistentClock(join(dataDirectory, 'clock-offset'));
  const logger = createLogger('warn', prettyPrint({ sync: true }));
  const processor = await startLocalProcessor(addresses.processor, databaseUrl);
  const server = await startServer({ settings, clock, logger, payments: processor.payments });
  await seedOnce(server.context, processor);
  const identityProvider = await startIdentityProvider({
    address: addresses.identityProvider,
    apiUrl: settings.publicUrl,
    logins: TEST_LOGINS,
  });
  await linkIdentityProvider(server.context, identityProvider.ssoProvider);
  const controlPage = await startControlPage(addresses.controlPage, { clock, server, processor });

  async function stop(): Promise<void> {
    for (const service of [controlPage, identityProvider, server, processor]) await service.stop();
  }

  return { server, clock, processor, stop };
}
