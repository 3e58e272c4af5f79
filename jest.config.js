const { availableParallelism } = require('node:os');

const SUPPORT = '<rootDir>/__tests__/support';
const SOURCE_FILES = '\\.[jt]sx?$';

// These ship as ES modules alone, which Jest cannot load untransformed.
const ES_MODULES = 'uuid';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILES];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: `${SUPPORT}/server/environment.ts`,
    setupFiles: [`${SUPPORT}/nativeModules.ts`],
    setupFilesAfterEnv: [`${SUPPORT}/setUp.ts`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      [SOURCE_FILES]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: `${SUPPORT}/server/startHost.ts`,
  globalTeardown: `${SUPPORT}/server/stopHost.ts`,
  // With a cold cache, the first test compiles some 2,000 modules.
  testTimeout: 360_000,
  // Jest would leave one of two cores idle. Many workers would use up PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker keeps about 30 MB of each file that it has run, so it is replaced before it runs out.
  workerIdleMemoryLimit: '1GB',
};
