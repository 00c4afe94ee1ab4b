const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'sonner-native',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The screens call a real backend, over Node's sockets.
    '^axios$': require.resolve('axios'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['device', 'location', 'maps', 'time-picker'].map(
    (name) => `<rootDir>/test/mocks/${name}.ts`,
  ),
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
