const MODULE_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // The Node build of axios reaches the API stand-in over real HTTP.
  '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

function createPlatformProject(platform, { hasFeatureTests }) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/{screens,device}/*.test.{ts,tsx}',
      ...(hasFeatureTests ? ['<rootDir>/test/screens/*/*.test.tsx'] : []),
    ],
    moduleNameMapper: MODULE_ALIASES,
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    // renderRouter always installs fake timers, which would stall real requests.
    fakeTimers: {
      doNotFake: [
        ...['Date', 'performance', 'nextTick', 'queueMicrotask'],
        ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
        ...['setImmediate', 'clearImmediate', 'requestAnimationFrame', 'cancelAnimationFrame'],
        ...['requestIdleCallback', 'cancelIdleCallback'],
      ],
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/screens/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/screens/support/globalTeardown.ts',
  // The first test of a worker also compiles the whole app.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/__tests__/*.test.ts', '<rootDir>/test/release/*.test.ts'],
      moduleNameMapper: MODULE_ALIASES,
    },
    createPlatformProject('ios', { hasFeatureTests: true }),
    // The features have no code of their own for a platform, so only CI runs their tests twice.
    createPlatformProject('android', { hasFeatureTests: Boolean(process.env.CI) }),
  ],
};
