/**
 * The Info.plist usage descriptions, by language. The app never requests motion or
 * photo library access, but expo-location and expo-image-picker link those APIs, and
 * App Store Connect rejects such a binary without their descriptions (ITMS-90683).
 */
export const PERMISSION_TEXTS = {
  fr: {
    NSCalendarsUsageDescription:
      "L’accès au calendrier sert uniquement à y ajouter les événements que vous choisissez.",
    NSCameraUsageDescription:
      "L’appareil photo sert à photographier le problème que vous signalez à la mairie.",
    NSLocationWhenInUseUsageDescription:
      "Votre position sert à situer sur le plan le problème que vous signalez à la mairie.",
    NSMotionUsageDescription:
      "Cette application n’utilise pas vos données de mouvement.",
    NSPhotoLibraryUsageDescription:
      "Seules les photos que vous choisissez sont jointes à votre signalement.",
  },
  en: {
    NSCalendarsUsageDescription:
      "Calendar access is used only to add the events you choose.",
    NSCameraUsageDescription:
      "The camera is used to photograph the problem you are reporting to the town hall.",
    NSLocationWhenInUseUsageDescription:
      "Your location is used to mark on the map the problem you are reporting to the town hall.",
    NSMotionUsageDescription: "This app does not use your motion data.",
    NSPhotoLibraryUsageDescription:
      "Only the photos you choose are attached to your report.",
  },
};

/** Expo applies these plugins by default; `false` removes a usage description that they would add. */
export const PERMISSION_PLUGINS = [
  [
    "expo-calendar",
    // The event dialog needs no access from iOS 17. These options leave only the key of iOS 16.
    {
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: false,
      remindersPermission: false,
    },
  ],
  ["expo-image-picker", { microphonePermission: false }],
  [
    "expo-location",
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
    },
  ],
];

// Declared by ShortcutBadger, a Maven dependency of expo-notifications. The app sets no badge count.
const LAUNCHER_BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Permissions that Expo's template or a library declares and the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_CALENDAR",
  "android.permission.WRITE_CALENDAR",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-notifications needs it only to restore scheduled notifications.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  // NetInfo needs it only for Wi-Fi details, and checks for it first.
  "android.permission.ACCESS_WIFI_STATE",
  // Declared by a Maven dependency of expo-application.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ...LAUNCHER_BADGE_PERMISSIONS,
];
