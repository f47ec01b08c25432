const createProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/app/**/*.test.js"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.js"],
    moduleNameMapper: {
      // The preset has no network, so these two resolve to their Node builds.
      "^axios$": require.resolve("axios"),
      "^ws$": require.resolve("ws"),
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@shopify/flash-list|"),
    ),
  };
};

module.exports = {
  projects: ["ios", "android"].map(createProject),
  globalSetup: "<rootDir>/test/app/support/globalSetup.js",
  maxWorkers: 2,
  testTimeout: 120_000,
};
