import { execFileSync } from "node:child_process";
import { LANGUAGES } from "@/lib/i18n/languages";

const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", GOOGLE_MAPS_ANDROID_KEY: "test-key" },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test("iOS has usage descriptions for location, the microphone and the development launcher only", () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(keys.sort()).toEqual([
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMicrophoneUsageDescription",
  ]);
});

test("iOS runs only location in the background", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
});

test("the only iOS entitlement is time-sensitive notifications", () => {
  expect(ios.entitlements).toEqual({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
});

test("iOS can query the phone and map apps", () => {
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(["tel", "nmap", "kakaomap"]);
});

test("each language has its own permission prompts", () => {
  const prompts = LANGUAGES.flatMap((language) => Object.values(config.locales[language].ios));

  expect(new Set(prompts).size).toBe(2 * LANGUAGES.length);
});

test("the Android manifest requests only the permissions that features use", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  expect(permissions.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("Android backups follow the app's own rules", () => {
  expect(manifest.application[0].$).toMatchObject({
    "android:fullBackupContent": "@xml/backup_rules",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test("the Android manifest receives the Maps key", () => {
  expect(manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-key" },
  });
});
