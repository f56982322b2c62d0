import { build } from 'esbuild';
import packageJson from './package.json';

/** `outputDirectory` must be directly inside server/, because the bundle finds migrations/ from it. */
export async function bundleServer(entryPoints: string[], outputDirectory: string): Promise<void> {
  await build({
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // core is TypeScript source, so it is bundled. Every other package stays external.
    external: Object.keys(packageJson.dependencies).filter((name) => name !== '@quadside/core'),
    logLevel: 'warning',
  });
}
