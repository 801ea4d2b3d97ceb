const path = require("node:path");

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

/** Packages that publish only ES modules, beside those that the preset already transforms. */
const ES_MODULE_PACKAGES = ["uuid"];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
    setupFiles: ["<rootDir>/test/support/mockNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/failOnConsoleError.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js`,
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test of a file also pays for transforming the app on a cold cache.
  testTimeout: 120_000,
};
