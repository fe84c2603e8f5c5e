import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";
import { version } from "./package.json";

/** Android caps AsyncStorage at 6 MB unless told otherwise, and a full store could not take unsent work. */
const ANDROID_STORE_MB = "256";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const passkeyHost = serverUrl?.startsWith("https://") ? new URL(serverUrl).hostname : undefined;
const appId = process.env.APP_ID ?? "org.example.learning";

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
    supportsTablet: true,
    associatedDomains: passkeyHost ? [`webcredentials:${passkeyHost}`] : [],
  },
  // A restored backup would give two devices one id, and the merge tells devices apart by it.
  android: { package: appId, allowBackup: false },
  web: { output: "single", lang: "en", favicon: "./assets/favicon.png" },
  plugins: [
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

export default withGradleProperties(config, (project) => {
  const key = "AsyncStorage_db_size_in_MB";
  project.modResults = [
    ...project.modResults.filter((item) => item.type !== "property" || item.key !== key),
    { type: "property", key, value: ANDROID_STORE_MB },
  ];
  return project;
});
