import { copyFileSync, existsSync } from "node:fs";
import { join } from "node:path";

import type { ExpoConfig } from "expo/config";
import {
  type ConfigPlugin,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
} from "expo/config-plugins";

import { version } from "./package.json";

const APP_ID = "de.lotwerk.app";
const BRAND_COLOR = "#1F66AB";
const SPLASH_BACKGROUND_COLOR = "#12304F";
const FIREBASE_FILES = { android: "./google-services.json", ios: "./GoogleService-Info.plist" };

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Lotwerk uses the camera to document your sites.",
    NSPhotoLibraryUsageDescription: "Lotwerk adds the photos you choose to your projects.",
    // For "Save Image" in the share sheet.
    NSPhotoLibraryAddUsageDescription: "Lotwerk saves the pictures you choose to your photos.",
    NSFaceIDUsageDescription: "Lotwerk uses Face ID to unlock the app.",
  },
  de: {
    NSCameraUsageDescription: "Lotwerk nutzt die Kamera, um Ihre Baustellen zu dokumentieren.",
    NSPhotoLibraryUsageDescription: "Lotwerk fügt die gewählten Fotos Ihren Projekten hinzu.",
    NSPhotoLibraryAddUsageDescription: "Lotwerk sichert die gewählten Bilder in Ihren Fotos.",
    NSFaceIDUsageDescription: "Lotwerk nutzt Face ID, um die App zu entsperren.",
  },
};

/** AsyncStorage is limited to 6 MB on Android by default; 50,000 records take about 18 MB. */
const withLargeAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== "property" || item.key !== key),
      { type: "property", key, value: "1024" },
    ];
    return gradleConfig;
  });

/** expo-notifications adds the push entitlement, but the app has only local notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });

// Prebuild fails when the Firebase plugins run without their files.
const hasFirebase = Object.values(FIREBASE_FILES).every((path) => existsSync(path));

/** Crashlytics uploads symbols with the file in ios/, but its plugin writes it to ios/Lotwerk/. */
const withCrashlyticsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (iosConfig): typeof iosConfig => {
      if (hasFirebase) {
        const { platformProjectRoot } = iosConfig.modRequest;
        copyFileSync(FIREBASE_FILES.ios, join(platformProjectRoot, FIREBASE_FILES.ios));
      }
      return iosConfig;
    },
  ]);

const config: ExpoConfig = {
  name: "Lotwerk",
  slug: "lotwerk",
  scheme: "lotwerk",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
    // DETECT_SCREEN_CAPTURE stays: expo-screen-capture uses it when it loads on Android 14 and later.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
  },
  plugins: [
    "expo-background-task",
    ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    [
      "expo-camera",
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    "expo-local-authentication",
    ["expo-localization", { supportedLocales: ["en", "de"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    "expo-secure-store",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 112,
        backgroundColor: SPLASH_BACKGROUND_COLOR,
      },
    ],
    ...(hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
  ],
};

export default withCrashlyticsFile(withoutPushEntitlement(withLargeAsyncStorage(config)));
