// Jest cannot change zone inside a test. The browser tests cover other zones.
process.env.TZ = 'Asia/Shanghai';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test', 'dev'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/support/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify/flash-list|@notifee|nanoid|react-redux|@reduxjs|immer|plist)',
  ],
  testTimeout: 120_000,
};
