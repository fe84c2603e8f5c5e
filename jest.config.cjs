// ES-module packages that the phone bundle holds, beyond those that jest-expo already transforms.
const ALSO_TRANSFORMED = "@dr.pogodin|@noble|marked|@simplewebauthn|d3-|internmap";

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _, ...rest } = preset;
  return {
    ...rest,
    roots: ["<rootDir>/src", "<rootDir>/tests"],
    testMatch: ["<rootDir>/tests/phone/**/*.test.{ts,tsx}"],
    resolver: "<rootDir>/tests/phone/support/resolver.cjs",
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [
        "babel-jest",
        { ...preset.transform["\\.[jt]sx?$"][1], configFile: "./tests/phone/support/babel.config.cjs" },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ALSO_TRANSFORMED}|`),
    ),
    setupFilesAfterEnv: ["<rootDir>/tests/phone/support/setup.ts"],
  };
}

module.exports = { projects: [project("ios"), project("android")], testTimeout: 300_000, maxWorkers: 2 };
