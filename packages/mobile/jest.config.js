// Far from the events' Europe/Zagreb, so that a time in the device's zone fails a test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './jest.setup.js',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 30_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@notifee|@shopify/flash-list|lucide-react-native|uuid))',
  ],
};
