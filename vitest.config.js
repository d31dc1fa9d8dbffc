import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,city,sim,server,cli}/test/**/*.test.ts', 'e2e/build/*.test.ts'],
    testTimeout: 60_000,
  },
});
