import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,ui,backend}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/buildFirst.ts',
    execArgv: ['--import', './backend/test/support/builtImporters.js'],
    // Loading the server takes longer than most files' tests, so a worker does it once.
    isolate: false,
    // Keeps two cores busy while some wait for PostgreSQL, and stays within its 100 connections.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
