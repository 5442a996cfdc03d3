import path from "node:path";
import { PAGE_COLORS } from "./pageColors.js";
import {
  BLOCKED_ANDROID_PERMISSIONS,
  PERMISSION_PLUGINS,
  PERMISSION_TEXTS,
} from "./permissions.js";
import { withCameraStorageLimit } from "./plugins/withCameraStorageLimit.js";
import { withGoogleMapsKey } from "./plugins/withGoogleMapsKey.js";
import { withMapTiles } from "./plugins/withMapTiles.js";
import { withNoDeviceTransfer } from "./plugins/withNoDeviceTransfer.js";
import { withReleaseSettingsCheck } from "./plugins/withReleaseSettingsCheck.js";
import { computeBuildNumber } from "./version.js";

// Android crops the splash image to a circle of 192 dp, which holds a square of 135 dp.
const SPLASH_IMAGE_WIDTH = 134;

function buildIosConfig(town, version) {
  return {
    bundleIdentifier: town.app.iosBundleId,
    buildNumber: String(computeBuildNumber(version)),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: "fr",
      CFBundleAllowMixedLocalizations: true,
      ...PERMISSION_TEXTS.fr,
    },
    ...(town.publicUrl && {
      associatedDomains: [`applinks:${new URL(town.publicUrl).hostname}`],
    }),
  };
}

function buildAppLinkFilter(publicUrl) {
  return {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: new URL(publicUrl).hostname }],
  };
}

function buildAndroidConfig(town, version, icons) {
  return {
    package: town.app.androidPackage,
    versionCode: computeBuildNumber(version),
    // A restored backup would give two phones the same anonymous Firebase user.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icons.adaptiveForeground,
      monochromeImage: icons.adaptiveMonochrome,
      backgroundColor: town.color,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    ...(town.publicUrl && {
      intentFilters: [buildAppLinkFilter(town.publicUrl)],
    }),
  };
}

/** Returns the Expo config of `town`. `icons` maps each icon name to its absolute path. */
export function buildAppConfig({ town, version, icons }) {
  return {
    name: town.app.name,
    slug: "beffroi",
    version,
    scheme: town.app.scheme,
    platforms: ["android", "ios", "web"],
    userInterfaceStyle: "automatic",
    primaryColor: town.color,
    icon: icons.app,
    locales: {
      fr: { ios: PERMISSION_TEXTS.fr },
      en: { ios: PERMISSION_TEXTS.en },
    },
    ios: buildIosConfig(town, version),
    android: buildAndroidConfig(town, version, icons),
    web: {
      bundler: "metro",
      output: "single",
      name: `${town.app.name} · ${town.name}`,
      description: `${town.name}\u00a0: actualités, agenda, alertes et signalements.`,
      // The web bundle embeds this value, so it must not be an absolute path.
      // Expo CLI resolves it from the working directory.
      favicon: path.relative(process.cwd(), icons.favicon),
    },
    plugins: [
      withReleaseSettingsCheck,
      withMapTiles,
      withGoogleMapsKey,
      withNoDeviceTransfer,
      withCameraStorageLimit,
      ...PERMISSION_PLUGINS,
      ["expo-notifications", { icon: icons.notification, color: town.color }],
      [
        "expo-splash-screen",
        {
          image: icons.splash,
          imageWidth: SPLASH_IMAGE_WIDTH,
          backgroundColor: PAGE_COLORS.light,
          dark: { image: icons.splash, backgroundColor: PAGE_COLORS.dark },
        },
      ],
    ],
  };
}
