import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const {
  API_URL,
  APP_ID = "dk.vikartimer.app",
  DEVELOPMENT_BUILD,
  GOOGLE_SERVICES_FILE,
  SENTRY_DSN,
  WEB_BUILD,
} = process.env;
const isDevelopment = DEVELOPMENT_BUILD === "1";

function serverOrigin(): string | undefined {
  if (WEB_BUILD) return undefined;
  if (!API_URL || !URL.canParse(API_URL))
    throw new Error("Set API_URL to the server's address, such as https://hours.example.com");
  const { origin, protocol } = new URL(API_URL);
  if (protocol === "https:" || (protocol === "http:" && isDevelopment)) return origin;
  throw new Error("API_URL must be HTTPS, unless DEVELOPMENT_BUILD is 1");
}

// The config is loaded apart from the bundle, and cannot import constants/palette.ts.
const BRAND = "#1B5E3F";

const en = {
  CFBundleDisplayName: "Timesheet",
  NSCameraUsageDescription: "The camera takes photos of your receipts.",
  NSPhotoLibraryUsageDescription: "You can add a photo of a certificate or another document to your profile.",
  NSFaceIDUsageDescription: "Face ID unlocks the app without your password.",
};

const da: typeof en = {
  CFBundleDisplayName: "Vikartimer",
  NSCameraUsageDescription: "Kameraet tager billeder af dine kvitteringer.",
  NSPhotoLibraryUsageDescription:
    "Du kan føje et billede af et certifikat eller et andet dokument til din profil.",
  NSFaceIDUsageDescription: "Face ID låser appen op uden din adgangskode.",
};

// Expo's template and the libraries ask for these, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  // expo-notifications brings the rest through Gradle: the install referrer, and ShortcutBadger's badges.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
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

const camera = { cameraPermission: en.NSCameraUsageDescription, microphonePermission: false };

export default {
  name: en.CFBundleDisplayName,
  slug: "temp-worker-timesheet",
  version,
  scheme: "temp-worker-timesheet",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: {
    en: { ios: en, android: { app_name: en.CFBundleDisplayName } },
    da: { ios: da, android: { app_name: da.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopment },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-mono.png",
      backgroundColor: BRAND,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: "single", favicon: "./assets/mark.png", name: "Temp Worker Timesheet", themeColor: BRAND },
  plugins: [
    ["expo-build-properties", { android: { usesCleartextTraffic: isDevelopment } }],
    [
      "expo-splash-screen",
      { image: "./assets/icon-foreground.png", imageWidth: 220, backgroundColor: BRAND },
    ],
    ["expo-localization", { supportedLocales: ["en", "da"] }],
    ["expo-secure-store", { faceIDPermission: en.NSFaceIDUsageDescription }],
    ["expo-local-authentication", { faceIDPermission: en.NSFaceIDUsageDescription }],
    ["expo-camera", { ...camera, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ["expo-image-picker", { ...camera, photosPermission: en.NSPhotoLibraryUsageDescription }],
    [
      "expo-notifications",
      { icon: "./assets/icon-mono.png", color: BRAND, mode: isDevelopment ? "development" : "production" },
    ],
    "@react-native-community/datetimepicker",
    "@config-plugins/react-native-blob-util",
    "@config-plugins/react-native-pdf",
    // Uploading source maps needs an account, so a build without crash reports leaves the plugin out.
    ...(SENTRY_DSN ? ["@sentry/react-native/expo"] : []),
  ],
  extra: { serverOrigin: serverOrigin(), sentryDsn: SENTRY_DSN },
} satisfies ExpoConfig;
