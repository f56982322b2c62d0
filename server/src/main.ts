import { runEntryPoint, stopOnSignal } from './platform/entryPoint';
import { parseSettings } from './platform/settings';
import { startServer } from './startServer';

await runEntryPoint(async () => {
  const server = await startServer({ settings: parseSettings(process.env) });
  stopOnSignal(server.stop);
});
