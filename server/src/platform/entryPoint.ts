import dotenv from 'dotenv';
import { SetupError } from './settings';

/** Loads `.env`, runs `main`, and exits with status 1 if it throws. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `stop` once on SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm forwards the terminal's SIGINT, so the handler can run twice.
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
