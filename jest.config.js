// These publish only ES modules, JSX or Flow, so Babel must compile them.
const uncompiled = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@material',
  'standard-navigation',
  '@?expo[^/]*',
  'color[^/]*',
  'd3-[^/]*',
  '@exodus/bytes',
  'htmlparser2',
  'dom(-serializer|elementtype|handler|utils)',
  'entities',
  'internmap',
  'nanoid',
  'p-timeout',
];

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${uncompiled.join('|')})/)`, '<rootDir>/\\.cache/'],
};
const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: {
        ...sourceAlias,
        '^react-native$': '<rootDir>/test/support/node/reactNative.ts',
      },
    },
    {
      ...shared,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      resolver: '<rootDir>/test/support/screens/resolver.js',
      moduleNameMapper: sourceAlias,
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/screens/nativeLibraries.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/screens/failOnConsoleError.ts'],
    },
  ],
};
