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

module.exports = {
  projects: [createProject("android"), createProject("ios")],
  // The default is a single worker on a 2-core machine.
  maxWorkers: 2,
  // Screen tests grow a worker to 1.5 GB, and it then exits too slowly for Jest. A restarted
  // worker reads the transform cache, so use --clearCache and not --no-cache for a cold run.
  workerIdleMemoryLimit: "700MB",
};
