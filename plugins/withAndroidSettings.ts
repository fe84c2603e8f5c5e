import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withGradleProperties,
  type ConfigPlugin,
} from "expo/config-plugins";

/** Android caps AsyncStorage at 6 MB unless told otherwise, and a full store could not take unsent work. */
const withLargeStore: ConfigPlugin = (config) =>
  withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(project.modResults, "AsyncStorage_db_size_in_MB", "256");
    return project;
  });

/** Since Android 14 a foreground service must name its type, and the library that declares this one names none. */
const withDownloadService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    const name = "com.asterinet.react.bgactions.RNBackgroundActionsTask";
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== name),
      { $: { "android:name": name, "android:foregroundServiceType": "dataSync" } },
    ];
    return project;
  });

const RELEASE_SIGNING = `
// The school's key. Without it a release stays unsigned, and never gets the debug key that everyone has.
android.buildTypes.release.signingConfig = !System.getenv("ANDROID_KEYSTORE") ? null : android.signingConfigs.create("school") {
    storeFile = file(System.getenv("ANDROID_KEYSTORE"))
    storePassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
    keyAlias = System.getenv("ANDROID_KEY_ALIAS")
    keyPassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
}
`;

const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (project) => {
    const { contents } = project.modResults;
    if (contents.includes(RELEASE_SIGNING)) return project;
    const unsigned = contents.replace(/(\brelease \{)[^}]*?signingConfig signingConfigs\.debug/, "$1");
    project.modResults.contents = unsigned + RELEASE_SIGNING;
    return project;
  });

const withAndroidSettings: ConfigPlugin = (config) => withLargeStore(withDownloadService(withReleaseSigning(config)));

export default withAndroidSettings;
