const shipsUntranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@rnmapbox',
  '@shopify/flash-list',
  '@jsamr',
  'github-slugger',
  'lucide-react-native',
  'marked',
  'standard-navigation',
];

const project = (platform) => {
  const preset = `jest-expo/${platform}`;
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${shipsUntranspiled.join('|')})`],
  };
};

// The first test of a run also waits for Babel to compile the app.
module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './build-reader.js',
  testTimeout: 120_000,
};
