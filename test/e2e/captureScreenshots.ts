import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [--grep TOUR_NAME]');
  process.exit(1);
}

const { status } = spawnSync('npm', ['run', 'test:e2e', '--', 'screens', ...playwrightArgs], {
  env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) },
  stdio: 'inherit',
});
process.exit(status ?? 1);
