import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
} from "expo/config-plugins";
import permissions from "./locales/en/permissions.json";
import { version } from "./package.json";

const APPLICATION_ID = "app.nadeuri";
const BRAND_COLOR = "#0f766e";
const LOCALES_DIRECTORY = path.join(__dirname, "locales");

// Libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // Remote push
  "com.google.android.c2dm.permission.RECEIVE",
  // Launcher badges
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

// An include excludes all else: the token, downloads, and the original phone's scheduled alerts.
const BACKUP_RULE = '<include domain="file" path="mmkv" />';
const BACKUP_RESOURCES = {
  backup_rules: `<full-backup-content>${BACKUP_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${BACKUP_RULE}</cloud-backup>
  <device-transfer>${BACKUP_RULE}</device-transfer>
</data-extraction-rules>`,
};

const languages = readdirSync(LOCALES_DIRECTORY).filter((name) => !name.startsWith("."));
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

function readPermissionPrompts(language: string): { ios: Record<string, string> } {
  const prompts: typeof permissions = JSON.parse(
    readFileSync(path.join(LOCALES_DIRECTORY, language, "permissions.json"), "utf8"),
  );
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: prompts.location,
      NSMicrophoneUsageDescription: prompts.microphone,
    },
  };
}

const config: ExpoConfig = {
  name: "Nadeuri",
  slug: "nadeuri",
  scheme: "nadeuri",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    languages.map((language) => [language, readPermissionPrompts(language)]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ["tel", "nmap", "kakaomap"],
      // Plain HTTP is allowed only for a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    // Lets the stop alarm sound during a Focus mode.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: BRAND_COLOR,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-asset",
    ["expo-localization", { supportedLocales: languages }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
    [
      "expo-audio",
      { microphonePermission: permissions.microphone, enableBackgroundPlayback: false },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: { apiUrl: process.env.API_URL, hasAndroidMapsKey: Boolean(androidMapsKey) },
};

/** Removes remote push and background fetch, which the libraries' plugins add unconditionally. */
const removeUnusedCapabilities: ConfigPlugin = (baseConfig) => {
  const configWithoutPush = withEntitlementsPlist(baseConfig, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ["location"];
    return mod;
  });
};

/** Backs up MMKV's records on Android. expo-secure-store's own rules would leave out every file. */
const addBackupRules: ConfigPlugin = (baseConfig) => {
  const configWithAttributes = withAndroidManifest(baseConfig, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return mod;
  });
  return withDangerousMod(configWithAttributes, [
    "android",
    (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(directory, { recursive: true });
      for (const [name, xml] of Object.entries(BACKUP_RESOURCES)) {
        writeFileSync(path.join(directory, `${name}.xml`), xml);
      }
      return mod;
    },
  ]);
};

export default addBackupRules(removeUnusedCapabilities(config));
