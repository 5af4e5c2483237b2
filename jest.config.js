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

/** These need neither Flow nor the worklets plugin, and SWC transpiles them much faster than Babel. */
const swcPackages = [
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-native-gesture-handler/lib',
  'react-native-(reanimated|screens|svg|toast-message|worklets)',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Every worker transpiles React Native again, and the other suites run concurrently.
  maxWorkers: 2,
  // A worker with a larger heap takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '1GB',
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
      { jsc: { parser: { syntax: 'ecmascript', jsx: true } } },
    ],
    // As with Metro's inline requires, a package loads when it is first used.
    '\\.(js|tsx?)$': [
      'babel-jest',
      { presets: [['babel-preset-expo', { lazyImports: true }]] },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
