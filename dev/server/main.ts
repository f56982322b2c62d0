import { runEntryPoint, stopOnSignal } from '@quadside/server/platform/entryPoint';
import { SetupError } from '@quadside/server/platform/settings';
import getPort from 'get-port';
import { MailDev } from 'maildev';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { spawnExpo } from './bundler';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { startDevStack } from './devStack';
import type { ServiceAddress } from './serviceAddress';

const LOOPBACK = '127.0.0.1';
const DATA_DIRECTORY = fileURLToPath(new URL('../../.data', import.meta.url));

function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address =
    process.env.DEV_HOST ??
    interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new SetupError(
      'No network address found. Set DEV_HOST to an address that the phone can reach.',
    );
  return address;
}

await runEntryPoint(async () => {
  const isForPhone = parseArgs({ options: { phone: { type: 'boolean' } } }).values.phone;
  const host = isForPhone ? '0.0.0.0' : LOOPBACK;
  const hostname = isForPhone ? getLanAddress() : 'localhost';

  async function reserveAddress(preferredPort: number): Promise<ServiceAddress> {
    const port = await getPort({ port: preferredPort, host });
    return { host, port, url: `http://${hostname}:${port}` };
  }

  await createDatabaseIfMissing();
  console.log('Starting Quadside. The first run also seeds the database and draws its pictures.');
  const bundlerAddress = await reserveAddress(8081);
  const inboxPort = await getPort({ port: 1080, host: LOOPBACK });
  const smtpPort = await getPort({ port: 1025, host: LOOPBACK });
  const addresses = {
    api: await reserveAddress(4000),
    identityProvider: await reserveAddress(4001),
    processor: await reserveAddress(4002),
    controlPage: await reserveAddress(4003),
  };

  const inbox = new MailDev({
    ip: LOOPBACK,
    webIp: LOOPBACK,
    smtp: smtpPort,
    web: inboxPort,
    silent: true,
  });
  await inbox.start();
  const stack = await startDevStack({
    databaseUrl: getDatabaseUrl(),
    smtpUrl: `smtp://${LOOPBACK}:${smtpPort}?ignoreTLS=true`,
    previewUrl: bundlerAddress.url,
    dataDirectory: DATA_DIRECTORY,
    addresses,
  });

  const startArgs = ['start', '--port', String(bundlerAddress.port)];
  const bundler = isForPhone
    ? spawnExpo('dev/phone', [...startArgs, '--dev-client'], {
        QUADSIDE_API_URL: addresses.api.url,
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      })
    : spawnExpo('dev/browser', [...startArgs, '--localhost'], {
        EXPO_PUBLIC_API_URL: addresses.api.url,
      });
  process.on('exit', () => bundler.kill());
  stopOnSignal(async () => {
    await stack.stop();
    await inbox.stop();
  });

  console.log(`
Quadside is running. Press Ctrl-C to stop it.

  ${isForPhone ? 'Phone bundler    ' : 'Browser preview  '}  ${bundlerAddress.url}
  API                ${addresses.api.url}
  Sign-on provider   ${addresses.identityProvider.url}
  Payment processor  ${addresses.processor.url}
  Clock and faults   ${addresses.controlPage.url}
  Mail inbox         http://localhost:${inboxPort}
`);
});
