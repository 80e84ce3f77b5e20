import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/buildServer.ts',
    // Each worker has its own database and up to ten connections.
    maxWorkers: 2,
    // Test files share no module state, and loading the server once per worker is much faster.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    restoreMocks: true,
    expect: { requireAssertions: true },
  },
});
