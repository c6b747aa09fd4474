const esModules = ['p-limit', 'p-timeout', 'yocto-queue', '@rapideditor'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')}))`],
};

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/(app|packages|server|dev|test/simulation)/**/*.test.ts'],
    },
  ],
};
