import type { RunningServer } from '@quadside/server/startServer';
import type { AdjustableClock } from './adjustableClock';
import type { LocalProcessor } from './processor/startLocalProcessor';
import type { ServiceAddress } from './serviceAddress';

interface ControlTargets {
  clock: AdjustableClock;
  server: RunningServer;
  processor: LocalProcessor;
}

export async function startControlPage(_address: ServiceAddress, _targets: ControlTargets) {
  return { stop: async () => {} };
}
