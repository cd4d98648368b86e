const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
];

/** Every test runs as each phone platform. */
module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>/src'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: `${__dirname}/babel.config.js`,
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
      '\\.mjs$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }],
    },
    transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/native-modules.ts'],
  })),
};
