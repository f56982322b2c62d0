import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { html } from '@quadside/server/platform/html';
import { sendPage } from '@quadside/server/platform/htmlPage';
import type { RunningServer } from '@quadside/server/startServer';
import { formatDuration, intervalToDuration } from 'date-fns';
import { z } from 'zod';
import type { AdjustableClock } from './adjustableClock';
import { startPageServer } from './pageServer';
import type { LocalProcessor } from './processor/startLocalProcessor';
import type { ServiceAddress } from './serviceAddress';

interface ControlTargets {
  clock: AdjustableClock;
  server: RunningServer;
  processor: LocalProcessor;
}

const CLOCK_STEPS = [
  { durationMs: 16 * MINUTE_MS, label: '16 minutes', effect: 'Ends a checkout hold' },
  { durationMs: DAY_MS, label: '1 day', effect: 'Sends the reminders that are due' },
  {
    durationMs: 48 * HOUR_MS,
    label: '48 hours',
    effect: 'Refunds the deposit of a returned rental',
  },
  { durationMs: 7 * DAY_MS, label: '7 days', effect: 'Refunds an order that was not picked up' },
];

const clockFormSchema = z.object({
  durationMs: z.coerce
    .number()
    .positive()
    .max(7 * DAY_MS),
});
const faultFormSchema = z.object({ kind: z.enum(['refund', 'payout']) });

function renderControls({ clock, processor }: ControlTargets) {
  const offset = formatDuration(intervalToDuration({ start: 0, end: clock.offsetMs }));
  return html`<form method="post" action="/clock">
      <h2>Server clock</h2>
      <p>
        ${clock.now().toLocaleString('en-CA', { dateStyle: 'full', timeStyle: 'long' })}<br />
        <small>${offset ? `${offset} ahead of real time` : 'Real time'}</small>
      </p>
      ${CLOCK_STEPS.map(
        ({ durationMs, label, effect }) =>
          html`<button class="option" name="durationMs" value="${durationMs}">
            Forward ${label} <small>${effect}</small>
          </button>`,
      )}
    </form>
    <form method="post" action="/faults">
      <h2>Payment processor</h2>
      ${faultFormSchema.shape.kind.options.map((kind) => {
        const isFailing = processor.failingTransferKinds.has(kind);
        return html`<button class="option" name="kind" value="${kind}">
          Make ${kind}s ${isFailing ? 'succeed' : 'fail'}
          <small>Now: ${isFailing ? 'failing, and retried with back-off' : 'succeeding'}</small>
        </button>`;
      })}
    </form>`;
}

/** Serves the page that moves the server's clock forward and makes refunds and payouts fail. */
export function startControlPage(address: ServiceAddress, targets: ControlTargets) {
  const { clock, server, processor } = targets;

  return startPageServer(address, (app) => {
    app.get('/', (_request, reply) =>
      sendPage(reply, { title: 'Clock and faults', body: renderControls(targets) }),
    );

    app.post('/clock', async (request, reply) => {
      clock.advanceBy(clockFormSchema.parse(request.body).durationMs);
      await server.runSweeps();
      return reply.redirect('/', 303);
    });

    app.post('/faults', (request, reply) => {
      const { kind } = faultFormSchema.parse(request.body);
      const { failingTransferKinds } = processor;
      if (failingTransferKinds.has(kind)) failingTransferKinds.delete(kind);
      else failingTransferKinds.add(kind);
      return reply.redirect('/', 303);
    });
  });
}
