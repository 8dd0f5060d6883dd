const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  'standard-navigation',
  '@bugsnag',
  '@exodus/bytes',
  'encoding-sniffer',
  'filenamify',
  'filename-reserved-regex',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
};

/** Screens and device implementations run under each phone preset. */
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/setupPhone.ts'],
  };
}

module.exports = {
  // The first screen test on a new machine also waits for Babel to transform React Native.
  testTimeout: 240_000,
  // Keeps tests in a worker on a two-core machine too, where Jest would wait for any handle left open.
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
      setupFilesAfterEnv: ['<rootDir>/testing/setupUnit.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
