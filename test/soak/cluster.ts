import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { AdjustableClock } from '../../dev/server/adjustableClock';
import { createApiClient } from '../support/apiClient';
import { getFreePort } from '../support/ports';
import { pickItem } from './random';

const MESSAGE_TIMEOUT_MS = 120_000;
const MAX_REQUEST_ATTEMPTS = 100;
const RETRY_DELAY_MS = 20;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

function waitForMessage(child: ChildProcess) {
  return once(child, 'message', { signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS) });
}

/** Starts two server processes that share one database, one processor and one clock. */
export async function startCluster(
  buildEnvironment: (port: number) => object,
  processorUrl: string,
) {
  const clock = new AdjustableClock();
  const ports = [await getFreePort(), await getFreePort()];
  const childByPort = new Map<number, ChildProcess>();

  async function startProcess(port: number) {
    const args = [processorUrl, String(clock.offsetMs)];
    const env = {
      ...process.env,
      ...buildEnvironment(port),
      SWEEP_INTERVAL_SECONDS: '0.5',
      RATE_LIMIT_MULTIPLIER: '1000',
    };
    const child = fork(new URL('serverProcess.ts', import.meta.url), args, { env });
    childByPort.set(port, child);
    await waitForMessage(child);
  }

  async function killProcess(port: number) {
    const child = childByPort.get(port);
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  /** Repeats a request whose connection failed, as a member would, on a random process. */
  async function sendWithRetry(token: string, method: 'call' | 'uploadPhoto', args: unknown[]) {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await createApiClient(`http://127.0.0.1:${pickItem(ports)}`, token)[method](...args);
      } catch (error) {
        if (error.status || attemptCount === MAX_REQUEST_ATTEMPTS) throw error;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  await Promise.all(ports.map(startProcess));
  return {
    clock,

    createClient: (token: string) => ({
      call: (...args: unknown[]) => sendWithRetry(token, 'call', args),
      uploadPhoto: (...args: unknown[]) => sendWithRetry(token, 'uploadPhoto', args),
    }),

    async advanceClock(durationMs: number) {
      clock.advanceBy(durationMs);
      for (const child of childByPort.values()) {
        child.send(clock.offsetMs);
        await waitForMessage(child);
      }
    },

    async killAndRestartProcess() {
      const port = pickItem(ports);
      await killProcess(port);
      await startProcess(port);
    },

    stop: () => Promise.all(ports.map(killProcess)),
  };
}
