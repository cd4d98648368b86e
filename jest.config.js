const phones = require('./mobile/jest.config');

module.exports = {
  projects: [
    '<rootDir>/packages/domain',
    '<rootDir>/backend',
    '<rootDir>/admin',
    ...phones.projects,
  ],
};
