import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { getFreePort } from '../support/ports';

/** Proxies the PostgreSQL server of `databaseUrl`. To its clients, `stop` looks like an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxyPort = await getFreePort();
  const sockets: Socket[] = [];
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.push(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => {});
  });

  const start = () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  await start();
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    start,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(proxy.close(), 'close');
    },
  };
}
