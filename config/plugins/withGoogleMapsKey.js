import configPlugins from "expo/config-plugins.js";

const { WarningAggregator, withAndroidManifest, withPlugins } = configPlugins;

/** Passes GOOGLE_MAPS_ANDROID_API_KEY to react-native-maps, and keeps it out of the public Expo config. */
export function withGoogleMapsKey(config) {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  if (androidGoogleMapsApiKey)
    return withPlugins(config, [
      ["react-native-maps", { androidGoogleMapsApiKey }],
    ]);

  return withAndroidManifest(config, (modConfig) => {
    WarningAggregator.addWarningAndroid(
      "GOOGLE_MAPS_ANDROID_API_KEY",
      "Not set. The Android app will crash when it shows a map.",
    );
    return modConfig;
  });
}
