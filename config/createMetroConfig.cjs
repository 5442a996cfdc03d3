const { getDefaultConfig } = require("expo/metro-config");

// Expo's tree shaking is switched on by these variables. Setting them here
// applies it to Gradle and Xcode builds as well as to `expo export`.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= "1";
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= "1";

function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // With inline requires, a screen's modules are evaluated when it first opens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
