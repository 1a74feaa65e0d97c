const forPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/tests/phone"],
  testMatch: ["**/*.test.ts?(x)"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/phone/support/set-up.ts"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/tests/phone/support/no-styles.ts",
    "^@shared/(.*)$": "<rootDir>/shared/$1",
    "^@/(.*)$": "<rootDir>/$1",
    "^otpauth$": require.resolve("otpauth"),
  },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      // Metro loads lazy screens itself. Here they become plain requires.
      {
        caller: { name: "metro", bundler: "jest", platform },
        plugins: ["@babel/plugin-transform-dynamic-import"],
      },
    ],
  },
  // These packages ship source that Node cannot run as it is.
  transformIgnorePatterns: [
    "/node_modules/(?!@?react-native|@?expo|@react-navigation|@sentry/react-native|@shopify|nativewind|standard-navigation)",
  ],
});

module.exports = { testTimeout: 300_000, projects: ["ios", "android"].map(forPlatform) };
