// Runs the config plugins and bundles the app for iOS and Android, which catches imports that only the
// web accepts. No native code is compiled. Name `config` or `bundles` to run only that half.
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import plugins from "expo/config-plugins.js";
import { expo } from "./expo.mjs";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

const RELEASE = { API_URL: "https://hours.example.test", DEVELOPMENT_BUILD: "", WEB_BUILD: "" };
const DEVELOPMENT = {
  ...RELEASE,
  API_URL: "http://hours.example.test:3000",
  DEVELOPMENT_BUILD: "1",
  APP_ID: "test.example.hours",
  GOOGLE_SERVICES_FILE: "./own-services.json",
};

const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  // Firebase holds it while it hands over a push.
  "WAKE_LOCK",
].map((name) => `android.permission.${name}`);

const IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client adds it, and strips it again from all but debug builds.
const IOS_DEBUG_PERMISSION = "NSLocalNetworkUsageDescription";

const introspect = (settings) =>
  JSON.parse(expo(["config", "--type", "introspect", "--json"], settings, "pipe"));

/** The app's manifest merged with those of the packages. What Gradle fetches besides is out of sight. */
async function androidPermissions(appManifest) {
  const paths = Object.keys(JSON.parse(readFileSync("package-lock.json", "utf8")).packages)
    .filter(Boolean)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = [
    appManifest,
    ...(await Promise.all(paths.map((path) => plugins.XML.readXMLAsync({ path })))),
  ];
  const asked = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []).map(({ $ }) => $);
  const names = new Set(asked.map((permission) => permission["android:name"]));
  for (const permission of asked)
    if (permission["tools:node"] === "remove") names.delete(permission["android:name"]);
  return [...names].sort();
}

async function checkPermissions({ locales, _internal: { modResults } }) {
  assert.deepEqual(await androidPermissions(modResults.android.manifest), ANDROID_PERMISSIONS);
  const { infoPlist, entitlements } = modResults.ios;
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(asked.sort(), [...IOS_PERMISSIONS, IOS_DEBUG_PERMISSION].sort());
  assert.deepEqual(
    [Object.keys(entitlements), infoPlist.UIBackgroundModes],
    [["aps-environment"], undefined],
  );
  for (const key of IOS_PERMISSIONS) {
    assert.equal(locales.en.ios[key], infoPlist[key]);
    assert(locales.da.ios[key] && locales.da.ios[key] !== infoPlist[key], `${key} has no Danish text`);
  }
}

function checkConnection({ extra, _internal: { modResults } }, { API_URL, DEVELOPMENT_BUILD }) {
  const { android, ios } = modResults;
  const isDevelopment = DEVELOPMENT_BUILD === "1";
  assert.equal(extra.serverOrigin, API_URL);
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: isDevelopment });
  assert.equal(
    android.manifest.manifest.application[0].$["android:usesCleartextTraffic"],
    `${isDevelopment}`,
  );
  assert.equal(ios.entitlements["aps-environment"], isDevelopment ? "development" : "production");
}

const CHECKS = {
  async config() {
    const [release, development] = [RELEASE, DEVELOPMENT].map(introspect);
    await checkPermissions(release);
    checkConnection(release, RELEASE);
    checkConnection(development, DEVELOPMENT);
    assert.throws(() => introspect({ ...DEVELOPMENT, DEVELOPMENT_BUILD: "" }), /API_URL must be HTTPS/);
    const { ios, android } = development;
    assert.deepEqual(
      [ios.bundleIdentifier, android.package, android.googleServicesFile],
      [DEVELOPMENT.APP_ID, DEVELOPMENT.APP_ID, DEVELOPMENT.GOOGLE_SERVICES_FILE],
    );
  },
  bundles() {
    // Hermes ships no compiler for Linux on Arm.
    const bytecode = process.arch === "arm64" ? ["--no-bytecode"] : [];
    expo(
      ["export", "--platform", "ios", "--platform", "android", "--output-dir", ".cache/phone", ...bytecode],
      RELEASE,
    );
  },
};

const named = process.argv.slice(2);
for (const name of named.length ? named : Object.keys(CHECKS)) {
  await CHECKS[name]();
  console.log(`Phone ${name}: passed`);
}
