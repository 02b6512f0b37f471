const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
];

function createPlatformProject(platform, testMatch) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '/src/store/domain/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.ts', '<rootDir>/test/setupPropertyTests.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'domain',
      testMatch: ['<rootDir>/src/store/domain/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setupPropertyTests.ts'],
    },
    createPlatformProject('ios', ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}']),
    // Screens and device services are the only modules whose behaviour depends on the platform.
    createPlatformProject('android', [
      '<rootDir>/src/**/*.test.tsx',
      '<rootDir>/src/store/services/**/*.test.ts',
    ]),
  ],
};
