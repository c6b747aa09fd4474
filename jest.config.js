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
  setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('logic', ['app', 'packages', 'server', 'dev', 'test/simulation']),
    nodeProject('server', ['test/rules', 'test/functions', 'test/sync']),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
