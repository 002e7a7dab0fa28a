/** Packages that are published as ES modules, Flow or JSX, matched by prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'expo',
  'react-native',
  'standard-navigation',
];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/hermes.ts',
      '<rootDir>/test/setup/nativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createAppProject('ios'), createAppProject('android')],
  // With a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
};
