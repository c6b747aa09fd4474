const esModules = ['nanoid', 'p-limit', 'p-timeout', 'yocto-queue', '@rapideditor'];
const nativeModules = [
  '(jest-)?@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@bugsnag',
  '@shopify/flash-list',
  'lucide-react-native',
];

const repeatable = (...setup) => ({
  fakeTimers: { now: Date.parse('2027-05-01T09:00Z') },
  setupFilesAfterEnv: ['<rootDir>/test/support/repeatable.ts', ...setup],
});

const transforming = (packages) => ({
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/server/dist'],
  transformIgnorePatterns: [`/node_modules/(?!(${packages.join('|')}))`],
});

const nodeProject = (displayName, folders) => ({
  ...transforming(esModules),
  displayName,
  testEnvironment: 'node',
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }] },
});

const phoneProject = (platform) => ({
  ...transforming([...esModules, ...nativeModules]),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/app/**/*.test.tsx'],
  transform: {
    '\\.(m?js|jsx|tsx?)$': [
      'babel-jest',
      { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  ...repeatable('<rootDir>/test/support/native/setup.ts'),
});

module.exports = {
  // With an empty cache, a phone preset's first test also compiles much of React Native.
  testTimeout: 180_000,
  projects: [
    { ...nodeProject('logic', ['app', 'packages', 'server', 'dev', 'test/simulation']), ...repeatable() },
    nodeProject('server', ['test/rules', 'test/functions', 'test/sync']),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
