import { defineConfig } from 'vitest/config';

const PRODUCTION = 'server/src/production/*.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        extends: true,
        test: { name: 'server', include: ['{core,server,dev}/**/*.test.ts', `!${PRODUCTION}`] },
      },
      {
        extends: true,
        test: {
          name: 'production',
          include: [PRODUCTION],
          globalSetup: 'server/test/build-once.ts',
          testTimeout: 300_000,
        },
      },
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
