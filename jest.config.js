const { availableParallelism } = require("node:os");

const SERVER_TESTS = [
  "<rootDir>/{server,contract,bench,scripts}/**/__tests__/**/*.test.ts",
  "<rootDir>/dev/server/**/__tests__/**/*.test.ts",
  "<rootDir>/test/system/**/*.test.ts",
];
const APP_TESTS = [
  "<rootDir>/{components,constants,hooks,locales,services,stores,widgets}/**/__tests__/**/*.test.{ts,tsx}",
  "<rootDir>/dev/app/**/__tests__/**/*.test.{ts,tsx}",
  "<rootDir>/test/screens/**/*.test.tsx",
];
const IGNORED_MODULE_PATHS = ["<rootDir>/.cache", "<rootDir>/dist"];

function createAppProject(platform) {
  const otherPlatform = platform === "ios" ? "android" : "ios";
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: APP_TESTS,
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
    setupFilesAfterEnv: ["<rootDir>/test/jest/app-setup.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  // More workers could exceed PostgreSQL's default limit of 100 connections.
  maxWorkers: Math.min(3, availableParallelism()),
  // Each app suite leaves a copy of React Native in its worker, so workers are recycled.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "server",
      testEnvironment: "node",
      testMatch: SERVER_TESTS,
      globalSetup: "<rootDir>/test/jest/check-postgres.ts",
      modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
      // These dependencies of Fastify ship as ES modules only.
      transformIgnorePatterns: ["/node_modules/(?!(.*/)?(cookie|content-disposition)/)"],
    },
    createAppProject("ios"),
    createAppProject("android"),
  ],
};
