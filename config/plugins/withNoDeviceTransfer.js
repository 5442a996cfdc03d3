import configPlugins from "expo/config-plugins.js";
import { cp } from "node:fs/promises";
import path from "node:path";

const { AndroidConfig, withAndroidManifest } = configPlugins;

/** Excludes the app's data from phone-to-phone transfers, which ignore `allowBackup` from Android 12. */
export function withNoDeviceTransfer(config) {
  return withAndroidManifest(config, async (modConfig) => {
    await cp(
      path.join(import.meta.dirname, "dataExtractionRules.xml"),
      path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res/xml/data_extraction_rules.xml",
      ),
    );
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}
