process.env.TZ = "Asia/Kolkata";

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
    modulePathIgnorePatterns: ["<rootDir>/(dev|server)/"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // The package's entry for this path is not built for Jest.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    clearMocks: true,
  };
}

module.exports = { projects: [createProject("android"), createProject("ios")] };
