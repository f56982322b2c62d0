import { parseSettings } from '@quadside/server/platform/settings';
import { startServer } from '@quadside/server/startServer';
import { AdjustableClock } from '../../dev/server/adjustableClock';
import { createRemotePayments } from './remoteProcessor';

const [processorUrl, initialOffsetMs] = process.argv.slice(2);
const clock = new AdjustableClock();
clock.offsetMs = Number(initialOffsetMs);

process.on('message', (offsetMs: number) => {
  clock.offsetMs = offsetMs;
  process.send('clock_set');
});
process.on('disconnect', () => process.exit(1));

await startServer({
  settings: parseSettings(process.env),
  payments: createRemotePayments(processorUrl),
  clock,
});
process.send('listening');
