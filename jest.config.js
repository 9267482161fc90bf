const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@tabler',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  '@reduxjs',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transform: {
    '\\.(js|mjs|ts|tsx)$': 'babel-jest',
    '\\.(m4a|png|webp)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setupPropertyTests.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setupFakeTimers.ts',
        '<rootDir>/test/setupRenderedTests.ts',
      ],
    },
  ],
};
