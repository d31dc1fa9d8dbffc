const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
].join('|');

module.exports = {
  // The routes are compiled inside the first test.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    runtime: require.resolve('./test/support/appRuntime.js'),
    setupFiles: ['./test/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^\\./ExpoSQLite$': '<rootDir>/test/support/doubles/sqlite.js',
      SQLiteDevToolsClient$: '<rootDir>/test/support/doubles/sqliteDevTools.js',
    },
  })),
};
