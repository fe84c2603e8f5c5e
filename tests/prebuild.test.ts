import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { AndroidConfig } from "expo/config-plugins";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { quietTools } from "../scripts/lib/run";

/** `expo prebuild` writes both native projects from the template in the expo package, and needs no SDK. */
const copy = mkdtempSync(join(tmpdir(), "pal-prebuild-"));
const read = (path) => readFileSync(join(copy, path), "utf8");
const IOS = "ios/PublicAdministrationLearning";
let output, manifest;

beforeAll(async () => {
  for (const part of ["package.json", "app.config.ts", "plugins", "modules", "assets"]) {
    cpSync(part, join(copy, part), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  const settings = { EXPO_PUBLIC_SERVER_URL: "https://learn.example.org", BUILD_NUMBER: "7" };
  const { status, stdout, stderr } = spawnSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: copy,
    env: { ...process.env, ...quietTools, ...settings, NODE_ENV: "production", CI: "1" },
    encoding: "utf8",
  });
  output = stdout + stderr;
  expect(status, output).toBe(0);
  const file = join(copy, "android/app/src/main/AndroidManifest.xml");
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file));
});
afterAll(() => rmSync(copy, { recursive: true }));

test("prebuild warns of nothing and leaves package.json as it is", () => {
  expect(output).toContain("Finished prebuild");
  expect(output).not.toMatch(/warn|»|⚠/i);
  expect(read("package.json")).toBe(readFileSync("package.json", "utf8"));
});

test("Android is asked for no overlay, shared storage, camera or microphone", () => {
  const named = (removed) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  expect(named(false)).toEqual(["FOREGROUND_SERVICE_DATA_SYNC", "INTERNET", "VIBRATE", "WAKE_LOCK"]);
  expect(named(true)).toEqual([
    "CAMERA",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the download service names its type, without which Android 14 ends the app", () => {
  expect(manifest.application[0].service.map(({ $ }) => $)).toEqual([
    {
      "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
      "android:foregroundServiceType": "dataSync",
    },
  ]);
});

test("Android's store can outgrow 6 MB, and no backup gives two devices one id", () => {
  expect(read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=256");
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("a release may use plain HTTP on loopback, where courses are served, and nowhere else", () => {
  const { $ } = manifest.application[0];
  expect($["android:networkSecurityConfig"]).toBe("@xml/network_security_config");
  const rules = (build) => read(`android/app/src/${build}/res/xml/network_security_config.xml`);
  expect(rules("main").match(/(?<=>)[^<\s]+/g)).toEqual(["127.0.0.1"]);
  expect(rules("main")).not.toContain("base-config");
  expect(rules("debug")).toContain('<base-config cleartextTrafficPermitted="true"');
  expect(read(`${IOS}/Info.plist`)).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(read(`${IOS}/Info.plist`)).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true\/>/);
});

test("a release is not signed with the debug key", () => {
  const gradle = read("android/app/build.gradle");
  expect(gradle.slice(gradle.indexOf("release {"))).not.toContain("signingConfigs.debug");
  expect(gradle).toContain('storeFile = file(System.getenv("ANDROID_KEYSTORE"))');
});

test("a second build can be uploaded to the stores, because its number follows the setting", () => {
  expect(read("android/app/build.gradle")).toContain("versionCode 7");
  expect(read(`${IOS}/Info.plist`)).toMatch(/CFBundleVersion<\/key>\s*<string>7</);
});

test("iOS is entitled to the school's passkeys and not to push, and may sync in the background", () => {
  const entitlements = read(`${IOS}/PublicAdministrationLearning.entitlements`);
  expect(entitlements.match(/(?<=<(key|string)>)[^<]+/g)).toEqual([
    "com.apple.developer.associated-domains",
    "webcredentials:learn.example.org",
  ]);
  expect(read(`${IOS}/Info.plist`)).toMatch(/UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
  expect(read(`${IOS}/Info.plist`)).toContain("com.expo.modules.backgroundtask.processing");
});

test("unsent work is in iOS backups, which AsyncStorage would keep it out of", () => {
  expect(read(`${IOS}/Info.plist`)).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});

test("autolinking finds the app's own Swift modules, without which they would be silently absent", () => {
  const command = ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"];
  const { modules } = JSON.parse(spawnSync("npx", command, { cwd: copy, encoding: "utf8" }).stdout);
  const own = modules.filter(({ pods }) => pods.some(({ podspecDir }) => !podspecDir.includes("node_modules")));
  expect(own.map((module) => [module.pods[0].podName, module.modules[0].class])).toEqual([
    ["BackgroundTransfers", "BackgroundTransfersModule"],
    ["BackupExclusion", "BackupExclusionModule"],
  ]);
});

test("a phone in dark mode still gets the light app", () => {
  expect(read("android/app/src/main/res/values/strings.xml")).toMatch(/user_interface_style"[^>]*>light</);
  expect(read(`${IOS}/Info.plist`)).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
});

test("both launch screens show our emblem, not the template's placeholder", async () => {
  const iosImages = `${IOS}/Images.xcassets/SplashScreenLogo.imageset`;
  const images = [
    "android/app/src/main/res/drawable-xhdpi/splashscreen_logo.png",
    `${iosImages}/${readdirSync(join(copy, iosImages)).find((name) => name.endsWith(".png"))}`,
  ];
  for (const image of images) {
    const pixels = await sharp(join(copy, image)).raw().toBuffer();
    expect([image, pixels.includes(Buffer.from("9fe870", "hex"))]).toEqual([image, true]);
  }
  expect(read("android/app/src/main/res/values/colors.xml")).toContain('"splashscreen_background">#163300<');
  expect(read(`${IOS}/SplashScreen.storyboard`)).toContain('image="SplashScreenLogo"');
});
