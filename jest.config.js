module.exports = {
  projects: ['<rootDir>/packages/domain', '<rootDir>/backend'],
};
