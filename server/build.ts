import { rm } from 'node:fs/promises';
import { bundleServer } from './bundle';

await rm('dist', { recursive: true, force: true });
await bundleServer(['src/main.ts', 'src/index.ts'], 'dist');
