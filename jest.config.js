const common = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  // These packages ship only ES modules or Flow source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@exodus|lucide-react-native|nativewind|standard-navigation|uuid|@cucumber.messages|jest-cucumber|rbush|quickselect))',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...common,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setup/seed.ts'],
    },
    {
      ...common,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/noStyles.js' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/screens.ts'],
    },
  ],
};
