// A zone other than the town's reveals any use of the phone's own zone.
process.env.TZ = "America/New_York";

// Packages that Jest resolves to Flow, TypeScript, JSX or ES modules.
const TRANSFORMED_PACKAGES = [
  "@?react-native(?!-(gesture-handler|paper|screens|svg)/lib/.*js$)",
  "@?expo",
  "@iconify-icons",
  "@react-navigation",
  "@reduxjs",
  "gifted-charts-core",
  "immer",
  "marked",
  "react-redux",
  "standard-navigation",
];

function buildProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/phone"],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/phone/support/hermesGlobals.js",
      "<rootDir>/test/phone/support/nativeMocks.js",
      "<rootDir>/test/phone/support/firebaseMocks.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/lifecycle.js"],
    transform: {
      // With `engine`, Babel applies only the transforms of the app's Hermes build.
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          caller: {
            name: "metro",
            bundler: "jest",
            engine: "hermes",
            platform,
          },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(buildProject),
  maxWorkers: 1,
  // On a cold cache, a file's first test also transforms React Native's lazy modules.
  testTimeout: 120_000,
};
