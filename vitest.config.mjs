import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,ui,backend}/test/**/*.test.ts'],
    // Importers start child processes, which inherit this loader to run TypeScript source.
    execArgv: ['--import', 'tsx'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
