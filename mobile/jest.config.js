const UNTRANSPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|html-element-attributes';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.js'],
  setupFiles: ['<rootDir>/testing/mocks.js'],
  // Jest cannot read the wildcards in this package's export map.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, '/node_modules/@react-native/babel-preset/'],
});

module.exports = { projects: [project('android'), project('ios')], testTimeout: 60_000 };
