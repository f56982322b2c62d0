import getPort from 'get-port';
import { randomInt } from 'node:crypto';

/** Returns a free port below the ephemeral range, where no outgoing connection can take it. */
export function getFreePort() {
  const candidates = Array.from({ length: 20 }, () => randomInt(10_100, 32_000));
  return getPort({ host: '127.0.0.1', port: candidates });
}
