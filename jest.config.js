/** Packages that ship untranspiled or ES module source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
  'chroma-js',
  'd3-',
  'internmap',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/support/app/environment.js',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/app/nativeMocks.ts',
    ],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transpiles the routes that it renders.
  testTimeout: 600_000,
  // On a cold cache, every further worker transpiles the same modules again.
  maxWorkers: 2,
};
