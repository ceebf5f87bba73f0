const shippedUncompiled = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  'cheap-ruler',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/native-modules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/fresh-phone.ts'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [`node_modules/(?!${shippedUncompiled.join('|')})`],
  clearMocks: true,
  // With a cold cache, a file's first test also compiles React Native.
  testTimeout: 120_000,
};
