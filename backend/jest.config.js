module.exports = {
  displayName: 'api',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testRegex: 'spec\\.ts$',
  transform: { '\\.ts$': ['@swc/jest', { configFile: `${__dirname}/../.swcrc` }] },
  moduleNameMapper: {
    '^@intercity/domain/(?!data/)(.*)$': '<rootDir>/../packages/domain/src/$1',
  },
  globalSetup: '<rootDir>/test/support/prepare-template.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
};
