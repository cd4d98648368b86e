const jsc = {
  parser: { syntax: 'typescript', tsx: true },
  transform: { react: { runtime: 'automatic' } },
};

module.exports = {
  displayName: 'console',
  roots: ['<rootDir>/src'],
  testEnvironment: 'jsdom',
  setupFiles: ['<rootDir>/test/browser-features.ts'],
  transformIgnorePatterns: ['/node_modules/(?!react-hotkeys-hook/)'],
  transform: { '\\.[jt]sx?$': ['@swc/jest', { swcrc: false, jsc }] },
};
