const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@shopify|standard-navigation))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 60_000,
};
