import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import packageJson from './package.json';

// core is published as TypeScript source, so it is bundled. Every other package stays external.
const external = Object.keys(packageJson.dependencies).filter((name) => name !== '@quadside/core');

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/index.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external,
  logLevel: 'warning',
});
