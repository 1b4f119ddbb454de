const { transformIgnorePatterns } = require('jest-expo/jest-preset');
const { compilerOptions } = require('./tsconfig.json');

const ES_MODULE_PACKAGES = ['@10play', '@notifee', 'lucide-react-native', 'marked'];
const layerNames = Object.keys(compilerOptions.paths).map((alias) => alias.slice(1, -2));
const moduleNameMapper = {
  [`^@(${layerNames.join('|')})/(.*)$`]: '<rootDir>/app/$1/$2',
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};
const roots = ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/tests'];

/** Rules, persistence and stores import nothing from React Native, so they run once, in Node. */
const rulesProject = {
  displayName: 'rules',
  roots,
  moduleNameMapper,
  testMatch: [
    '<rootDir>/app/{Constants,Domain,Locales,Persistence,Stores}/**/*.test.ts',
    '<rootDir>/dev/**/*.test.ts',
  ],
};

function createPlatformProject(platform) {
  const babelTransform = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper,
    testMatch: ['<rootDir>/app/{Services,Widgets}/**/*.test.ts', '<rootDir>/**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [rulesProject, createPlatformProject('ios'), createPlatformProject('android')],
};
