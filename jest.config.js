const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
};
const roots = ['src', 'dev', 'scripts', 'test'].map((directory) => `<rootDir>/${directory}`);

// These directories import nothing from React Native, so their tests run once, in plain Node.
const nodeDirectories = [
  'src/domain',
  'src/services/http',
  'scripts',
  'dev/upstream',
  'dev/commands',
];

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiledPackages.join('|')})`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: nodeDirectories.map((directory) => `<rootDir>/${directory}/`),
    transform: { '\\.bin$': '<rootDir>/test/filePathTransformer.js' },
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each file that renders the app leaves about 300 MB in its worker.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      roots,
      moduleNameMapper,
      testMatch: nodeDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/test/seedPropertyTests.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
