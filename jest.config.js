const ESM_ONLY = 'jose|uuid|immer|@reduxjs|react-redux|@gorhom|@mapbox|pbf';

const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{contract,server,dev,test}/**/*.test.ts'],
  globalSetup: '<rootDir>/test/support/check-database.ts',
  transform: {
    '\\.[jt]sx?$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, useDefineForClassFields: false },
        },
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY})/)`],
};

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-worklets/jest/resolver.js',
  // The entry that Metro uses. In the CommonJS build, worklets capture whole modules.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  testMatch: ['<rootDir>/app/**/*.test.{js,ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/library-mocks.js'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: require.resolve('./app/babel.config.js'),
        // Metro compiles `import()` itself, so the app's preset leaves it alone.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(@?react-native[^/]*|@react-navigation|expo[^/]*|${ESM_ONLY})/)`,
  ],
});

module.exports = {
  projects: [node, phone('ios'), phone('android')],
  testTimeout: 60_000,
};
