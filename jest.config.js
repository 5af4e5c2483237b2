const untranspiledPackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@fortawesome/react-native-fontawesome',
  '@lobehub/fluent-emoji-3d',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'uuid',
];

/** These do not need the worklets plugin, and SWC transpiles them much faster than Babel. */
const swcPackages = [
  '@react-native/virtualized-lists',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-native',
  'react-native-gesture-handler/lib',
  'react-native-(reanimated|screens|svg|toast-message|worklets)',
  'react-redux',
];

const swcOptions = {
  sourceMaps: false,
  jsc: {
    parser: { syntax: 'flow', jsx: true, components: true, enums: true },
    transform: {
      useDefineForClassFields: false,
      react: { runtime: 'automatic' },
    },
  },
};

module.exports = {
  preset: '@react-native/jest-preset',
  // Every worker transpiles React Native again, and the other suites run concurrently.
  maxWorkers: 2,
  // A worker that has grown larger takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '300MB',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    // The file that Metro resolves. The CommonJS build lacks the worklet directives.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The first test of a file also pays for transpiling React Native.
  testTimeout: 120_000,
  transform: {
    [`node_modules/(${swcPackages.join('|')})/.*\\.js$`]: [
      '@swc/jest',
      swcOptions,
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
