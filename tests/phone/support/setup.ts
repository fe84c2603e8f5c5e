import { createHash, randomFillSync, randomUUID } from "node:crypto";
import { downloadServiceModule, ownModules, resetBackground, taskModules } from "../standIns/background";
import { fetchModule } from "../standIns/fetch";
import { fileSystemModule } from "../standIns/fileSystem";
import { notificationModules } from "../standIns/notifications";
import { otherAppModules, resetOtherApps } from "../standIns/otherApps";
import { createPhone } from "../standIns/phone";
import { serverFilesModule, staticServerModule } from "../standIns/staticServer";
import { asyncStorageModule, secureStoreModule } from "../standIns/storage";
import { videoModule } from "../standIns/video";

// Only the native half of each library is replaced, so the app runs against the library's own JavaScript.
const phone = (globalThis.phone = createPhone());
resetBackground(phone);

const expoModules = {
  ...taskModules,
  ...notificationModules,
  ...otherAppModules,
  ExpoGo() {
    throw new Error("This is the app's own build, not Expo Go.");
  },
  FileSystem: fileSystemModule,
  ExpoFetchModule: fetchModule,
  ExpoSecureStore: secureStoreModule,
  ExpoVideo: videoModule,
  ExpoCrypto: () => ({
    randomUUID,
    getRandomValues: randomFillSync,
    digest: (algorithm, output, data) => output.set(createHash(algorithm.replace("-", "")).update(data).digest()),
  }),
};

const core = jest.requireMock("expo-modules-core");
jest.doMock("expo-modules-core", () => ({
  ...core,
  // These two use React, which a restart of the app loads again.
  useReleasingSharedObject: jest.requireActual("expo-modules-core").useReleasingSharedObject,
  requireNativeViewManager: (module) => module,
  requireNativeModule: (name) => expoModules[name]?.(phone) ?? core.requireNativeModule(name),
  requireOptionalNativeModule(name) {
    if (!(name in ownModules)) return core.requireOptionalNativeModule(name);
    return phone.ownBuild && !phone.android ? ownModules[name](phone) : null;
  },
}));

const nativeModules = jest.requireMock("react-native/Libraries/BatchedBridge/NativeModules").default;
Object.defineProperties(nativeModules, {
  RNCAsyncStorage: { get: () => asyncStorageModule(phone) },
  RNBackgroundActions: { get: () => downloadServiceModule(phone) },
  ReactNativeStaticServer: { get: () => (phone.ownBuild ? staticServerModule(phone) : undefined) },
  ReactNativeFs: { get: () => serverFilesModule(phone) },
  HeadlessJsTaskSupport: { value: { notifyTaskFinished: () => void (phone.headlessTasks -= 1) } },
  RNCNetInfo: {
    value: { getCurrentState: async () => phone.netInfo(), configure() {}, addListener() {}, removeListeners() {} },
  },
  // Loaded with the authoring screens on Android, and never opened here.
  ...Object.fromEntries(
    ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"].map((name) => [
      name,
      { value: {} },
    ]),
  ),
  RNCWebViewModule: { value: { shouldStartLoadWithLockIdentifier: (allowed) => (phone.navigationAllowed = allowed) } },
});

globalThis.performance.now = () => Number(process.hrtime.bigint()) / 1e6 + phone.skippedMs;
jest.resetModules();

beforeEach(() => phone.reset());
beforeEach(() => resetOtherApps(phone));
beforeEach(() => resetBackground(phone));
afterAll(() => phone.wipe());
