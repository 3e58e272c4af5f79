import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'server', include: ['{core,server,dev}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'console',
          include: ['console/**/*.test.ts'],
          globalSetup: 'console/test/build-once.ts',
        },
      },
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
