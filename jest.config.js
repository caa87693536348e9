const EMULATOR_TEST_TIMEOUT_MS = 60_000;

/** Packages that ship only ES modules, by name prefix. */
const ESM_PACKAGES = ['d3-', 'internmap', 'nanoid'];
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

function transformOnly(packagePrefixes) {
  return [`/node_modules/(?!${packagePrefixes.join('|')})`];
}

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|functions/lib|dev/functions/lib)/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: transformOnly(ESM_PACKAGES),
};

const emulatorOptions = {
  ...nodeOptions,
  globalSetup: '<rootDir>/tests/support/jest/emulatorGlobalSetup.ts',
};

module.exports = {
  testTimeout: EMULATOR_TEST_TIMEOUT_MS,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,src,scripts,dev,benchmarks}/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'component',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: transformOnly([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/componentSetup.js'],
    },
    {
      ...emulatorOptions,
      displayName: 'rules',
      testMatch: ['<rootDir>/tests/rules/**/*.test.ts'],
    },
    {
      ...emulatorOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
    },
  ],
};
