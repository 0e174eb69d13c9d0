import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/**/*.test.ts', 'tests/{api,native,production}/**/*.test.ts'],
    globalSetup: 'tests/support/vitestSetup.ts',
    // Workers mostly wait for the server and the disk. More could use up PostgreSQL's 100 connections.
    maxWorkers: 4,
    // No test mocks a module, so a worker loads the server's code once for all its files.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
