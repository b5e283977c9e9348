import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";
import permissions from "./locales/en/permissions.json";
import { version } from "./package.json";

const APPLICATION_ID = "app.nadeuri";
const BRAND_COLOR = "#0f766e";
const LOCALES_DIRECTORY = path.join(__dirname, "locales");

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
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-asset",
    ["expo-localization", { supportedLocales: languages }],
    ["expo-secure-store", { faceIDPermission: false }],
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

export default removeUnusedCapabilities(config);
