const { availableParallelism } = require('node:os');
const phones = require('./mobile/jest.config');

module.exports = {
  // Jest would leave one core idle, which is half of a small machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
  projects: [
    '<rootDir>/packages/domain',
    '<rootDir>/backend',
    '<rootDir>/admin',
    ...phones.projects,
  ],
};
