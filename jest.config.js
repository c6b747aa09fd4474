const esModules = ['p-limit', 'p-timeout', 'yocto-queue', '@rapideditor'];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/server/dist'],
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')}))`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/(app|packages|server|dev|test/simulation)/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/test/(rules|functions|sync)/**/*.test.ts'],
    },
  ],
};
