import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { spawnExpo } from '../dev/server/bundler';

const MAX_BUNDLE_BYTES = 7_000_000;
const EXPORT_URL = new URL('../app/dist/', import.meta.url);
const DEVELOPMENT_SOURCE =
  /^\/?(dev|test)\/|\.test\.tsx?$|node_modules\/(@notifee|leaflet|react-native-web)\//;

async function readJson(path: string) {
  return JSON.parse(await readFile(new URL(path, EXPORT_URL), 'utf8'));
}

const exportArgs = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
const [exitCode] = await once(
  spawnExpo('app', exportArgs, { QUADSIDE_API_URL: 'https://api.example.com' }),
  'exit',
);
assert.equal(exitCode, 0, 'expo export failed');

const { fileMetadata } = await readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const { size } = await stat(new URL(bundlePath, EXPORT_URL));
  const { sources } = await readJson(`${bundlePath}.map`);

  assert.ok(
    sources.includes('/app/src/App.tsx'),
    'Source map paths are not relative to the repository root',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}
