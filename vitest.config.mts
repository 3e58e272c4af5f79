import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,console,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
