// Dates in tests are those of the app's users, whatever the machine's time zone.
process.env.TZ = 'Asia/Kolkata';

// These packages publish ES modules or untranspiled JSX.
const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.cache/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
      testMatch: ['<rootDir>/(src|dev|test/support)/**/*.test.ts?(x)'],
    },
    {
      ...sharedOptions,
      displayName: 'integration',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
  ],
};
