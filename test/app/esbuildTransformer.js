import { transformSync } from 'esbuild';

/** A Jest transformer that converts ES modules, TypeScript and JSX to CommonJS. */
export default {
  process: (source, path) =>
    transformSync(source, {
      sourcefile: path,
      loader: path.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      sourcemap: true,
      jsx: 'automatic',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
