const transformIgnorePatterns = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@tamagui|@shopify/flash-list|lucide-react-native|d3-))',
];

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transformIgnorePatterns,
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/dev/tests/support/nativeModules.ts',
  ],
  // Expo's streams keep the first queueMicrotask that they meet, and a fake one dies with its test.
  fakeTimers: { doNotFake: ['queueMicrotask'] },
});

module.exports = {
  maxWorkers: '100%',
  // On a cold cache, the first test that draws a screen also compiles the whole app.
  testTimeout: 240_000,
  projects: [
    // jest-expo's fetch reaches no socket, so all that draws nothing runs under plain Node.
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns,
    },
    phone('ios', ['**/*.test.tsx']),
    phone('android', ['**/dev/tests/native/*.test.tsx']),
  ],
};
