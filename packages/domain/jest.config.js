module.exports = {
  displayName: 'domain',
  roots: ['<rootDir>/src'],
  transform: { '\\.ts$': '@swc/jest' },
};
