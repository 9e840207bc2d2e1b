// A zone with daylight saving time, so that calendar arithmetic is tested across a change.
process.env.TZ = "America/New_York";

const ESM_ONLY_PACKAGES = "p-queue|p-timeout";

const PROJECT_FILE_PATTERN = "^(?!.*node_modules).*\\.tsx?$";

const commonConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFiles: ["<rootDir>/test/support/remove-non-hermes-apis.ts"],
};

function createScreenProject(platform) {
  const [packagePattern, ...otherPatterns] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    transform: {
      // As in Metro, the project's own files go through React Compiler.
      [PROJECT_FILE_PATTERN]: [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    // Node stops running immediates once its real `clearImmediate` is given a fake one.
    // p-queue starts each database task with `queueMicrotask`.
    fakeTimers: { doNotFake: ["setImmediate", "clearImmediate", "queueMicrotask"] },
    moduleNameMapper: {
      ...commonConfig.moduleNameMapper,
      // Metro reads this source. The CommonJS build that Jest would pick loses its worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    resolver: "<rootDir>/test/support/resolver.js",
    setupFilesAfterEnv: [
      "<rootDir>/test/support/clear-pending-timeouts.ts",
      "<rootDir>/test/support/fail-on-console.ts",
      "<rootDir>/test/support/mock-native-modules.ts",
    ],
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${ESM_ONLY_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...commonConfig,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES}))`],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
