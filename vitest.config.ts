import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev/server,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/app/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each file has its own database and server, so files can share the loaded modules.
    isolate: false,
    // More servers at once could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
  },
});
