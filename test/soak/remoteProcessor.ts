import type { Payments } from '@quadside/server/payments/payments';
import { PROCESSOR_TIMEOUT_MS } from '@quadside/server/payments/processorCalls';
import Fastify from 'fastify';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTestPayments } from '../support/testPayments';
import { pickWeighted } from './random';

const SLOW_CARD_DELAY_MS = 3_000;
const FAULT_WEIGHTS = { none: 350, fail: 24, lose_reply: 24, act_late: 1, reply_late: 1 };

function randomizeIdempotencyKey(argument: unknown) {
  return argument?.idempotencyKey ? { ...argument, idempotencyKey: randomUUID() } : argument;
}

/** Serves a faulty test processor over HTTP, so that its records outlive the server processes. */
export async function startRemoteProcessor({ ignoresIdempotencyKeys = false }) {
  const payments = createTestPayments({ slowCardDelayMs: SLOW_CARD_DELAY_MS });
  const faults = { isEnabled: true, count: 0 };

  const app = Fastify({ forceCloseConnections: true });
  app.post('/:method', async ({ params, body }) => {
    const fault = faults.isEnabled ? pickWeighted(FAULT_WEIGHTS) : 'none';
    if (fault !== 'none') faults.count++;
    if (fault === 'fail') throw new Error('Injected failure');
    if (fault === 'act_late') await sleep(PROCESSOR_TIMEOUT_MS + 500);
    const args = ignoresIdempotencyKeys ? body.map(randomizeIdempotencyKey) : body;
    const result = await payments[params.method](...args);
    if (fault === 'lose_reply') throw new Error('Injected lost reply');
    if (fault === 'reply_late') await sleep(PROCESSOR_TIMEOUT_MS + 500);
    return { result };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return { url, payments, faults, stop: () => app.close() };
}

/** Returns a `Payments` that forwards every call to the processor at `processorUrl`. */
export function createRemotePayments(processorUrl: string): Payments {
  async function forwardCall(method: string, args: unknown[]) {
    const response = await fetch(`${processorUrl}/${method}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(args),
    });
    const body = await response.json();
    if (!response.ok) throw new Error(body.message);
    return body.result;
  }

  return new Proxy({} as Payments, {
    get:
      (_target, method: string) =>
      (...args: unknown[]) =>
        forwardCall(method, args),
  });
}
