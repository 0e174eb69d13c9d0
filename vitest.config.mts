import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/**/*.test.ts', 'tests/{api,native,production}/**/*.test.ts'],
    globalSetup: 'tests/support/vitestSetup.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
