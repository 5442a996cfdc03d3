import { realpathSync } from "node:fs";
import { ROOT_DIRECTORY } from "../paths.js";
import { assertReleaseSettings } from "../releaseSettings.js";

/**
 * Stops any release bundle that lacks the Firebase settings, including those
 * that Gradle and Xcode start: Expo CLI sets NODE_ENV before it reads the config.
 * An Expo project that extends this config has its own entries and is exempt.
 */
export function withReleaseSettingsCheck(config) {
  const isRootProject =
    realpathSync(config._internal.projectRoot) === ROOT_DIRECTORY;
  if (isRootProject && process.env.NODE_ENV === "production")
    assertReleaseSettings(process.env);
  return config;
}
