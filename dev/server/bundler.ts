import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

type ExpoProject = 'app' | 'dev/browser' | 'dev/phone';

/** Runs the Expo CLI in `project`, with telemetry and its network requests disabled. */
export function spawnExpo(
  project: ExpoProject,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...environment,
    },
    // `export` lists every asset on stdout. Its errors go to stderr.
    stdio: ['ignore', args[0] === 'export' ? 'ignore' : 'inherit', 'inherit'],
  });
}
