import configPlugins from "expo/config-plugins.js";

const ANDROID_9_SDK_VERSION = "28";

/** Limits the storage permission to Android 9 and earlier, where expo-image-picker's camera requires it. */
export function withCameraStorageLimit(config) {
  return configPlugins.withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest["uses-permission"].find(
      (element) =>
        element.$["android:name"] ===
        "android.permission.WRITE_EXTERNAL_STORAGE",
    );
    permission.$["android:maxSdkVersion"] = ANDROID_9_SDK_VERSION;
    permission.$["tools:replace"] = "android:maxSdkVersion";
    return modConfig;
  });
}
