import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const passkeyHost = serverUrl?.startsWith("https://") ? new URL(serverUrl).hostname : undefined;
const appId = process.env.APP_ID ?? "org.example.learning";
const buildNumber = process.env.BUILD_NUMBER ?? "1";
const permissions = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);
const DARK_GREEN = "#163300";

const config: ExpoConfig = {
  name: "Public Administration Learning",
  slug: "public-administration-learning",
  scheme: "pal",
  version,
  icon: "./assets/icon.png",
  orientation: "default",
  userInterfaceStyle: "light",
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    // Unsent work lies in AsyncStorage, which keeps itself out of backups unless told otherwise.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    associatedDomains: passkeyHost ? [`webcredentials:${passkeyHost}`] : [],
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: "./assets/emblem.png", backgroundColor: DARK_GREEN },
    // A restored backup would give two devices one id, and the merge tells devices apart by it.
    allowBackup: false,
    permissions: permissions("FOREGROUND_SERVICE_DATA_SYNC", "WAKE_LOCK"),
    // The template and libraries ask for these. The system's pickers need none of them.
    blockedPermissions: permissions("SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"),
  },
  web: { output: "single", lang: "en", favicon: "./assets/favicon.png" },
  plugins: [
    "./plugins/withoutRemotePush.ts",
    "./plugins/withAndroidSettings.ts",
    "./plugins/withLoopbackCleartext.ts",
    "./plugins/withServerOnlyDependencies.ts",
    ["expo-splash-screen", { image: "./assets/emblem.png", imageWidth: 200, backgroundColor: DARK_GREEN }],
    "expo-background-task",
    "expo-router",
    "expo-font",
    "expo-secure-store",
    "expo-video",
    "@react-native-community/datetimepicker",
    [
      "expo-image-picker",
      {
        photosPermission: "Choose a picture to attach to a forum post.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  ],
};

export default config;
