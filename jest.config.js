// Packages that publish untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase/',
  '@firebase',
  '@shopify',
  '@gorhom',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/output/', '<rootDir>/dist/'],
  // `npm run benchmark` runs these.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/benchmarks/screens/'],
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        // The only JSX that runs in Node is that of the web pages.
        presets: [['babel-preset-expo', { jsxImportSource: 'hono/jsx' }]],
        caller: { name: 'metro', bundler: 'jest', platform: 'web', isServer: true },
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
};

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const transformer = ['<rootDir>/tests/support/phoneTransformer.js', { caller }];
  return {
    ...sharedConfig,
    id: `etala-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    // The `node` condition lets a test use the Admin SDK next to the rendered app.
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup.ts',
      '<rootDir>/tests/support/native/setupNativeMocks.ts',
    ],
  };
}

// Keeps Node's fetch; Expo's own needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [nodeProject, createPhoneProject('android'), createPhoneProject('ios')],
  testTimeout: 120_000,
  // Each rendered test file leaves React Native's modules in memory.
  workerIdleMemoryLimit: '1500MB',
  // Firebase Auth leaves its 30 s request timer running after a failed fetch.
  forceExit: true,
};
