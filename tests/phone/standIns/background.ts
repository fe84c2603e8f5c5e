import { existsSync, rmSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import { dirname, join } from "node:path";
import { pathOf } from "./fileSystem";

/** What the system does for an app that is out of sight. Call it for each new phone. */
export function resetBackground(phone) {
  Object.assign(phone, {
    /** The app is out of sight, and on iOS suspended. */
    away: false,
    /** Without it there is neither the download service nor our own Swift, as in Expo Go. */
    ownBuild: true,
    refusesBackgroundWork: false,
    headlessTasks: 0,
    service: undefined,
    serviceStarting: false,
    progressShown: [],
    transfers: new Map(),
    undelivered: new Map(),
    notBackedUp: new Set(),
    tasks: new Set(),
    onShow: [],
    lastTap: null,

    timersStopped: () => phone.away && phone.headlessTasks === 0,
    endProcess: () =>
      Object.assign(phone, { away: false, headlessTasks: 0, service: undefined, serviceStarting: false }),

    /** The system works through the transfers that the link allows, with or without the app. */
    async runTransfers() {
      for (const [path, { url, headers, mobileData }] of phone.transfers) {
        if (!phone.reaches(url) || (phone.network === "cellular" && !mobileData)) continue;
        const reply = await new Promise((resolve) => get(url, { headers, agent: false }, resolve));
        const bytes = Buffer.concat(await reply.toArray());
        phone.transfers.delete(path);
        if (reply.statusCode === (headers.Range ? 206 : 200)) phone.undelivered.set(path, bytes);
      }
    },
    /** Finished files reach the app only once it runs, and not at once. */
    deliverTransfers: () =>
      setImmediate(() => {
        for (const [path, bytes] of phone.undelivered) {
          const file = join(phone.folder, "Documents", path);
          if (existsSync(dirname(file)) && !existsSync(file)) writeFileSync(file, bytes);
        }
        phone.undelivered.clear();
      }),

    /** As another phone is after a restore from this one's backup. The token is for this device only. */
    restoreFromBackup() {
      for (const folder of phone.notBackedUp) rmSync(folder, { recursive: true, force: true });
      phone.notBackedUp.clear();
      phone.keychain.clear();
    },
  });
}

/** The Swift in modules/. */
export const ownModules = {
  BackupExclusion: (phone) => ({
    exclude(uri) {
      if (!existsSync(pathOf(uri))) throw new Error("The file doesn't exist.");
      phone.notBackedUp.add(pathOf(uri));
    },
  }),
  BackgroundTransfers(phone) {
    phone.deliverTransfers();
    return {
      async replaceAll(requests) {
        if (phone.refusesBackgroundWork) throw new Error("The background transfer service is not available.");
        const isNew = ({ path }) => !existsSync(join(phone.folder, "Documents", path));
        phone.transfers = new Map(requests.filter(isNew).map((request) => [request.path, request]));
      },
    };
  },
};

/** react-native-background-actions' Java. The service comes up a moment after `start` has resolved. */
export function downloadServiceModule(phone) {
  if (!phone.ownBuild) return undefined;
  const { launch } = phone;
  function stopService() {
    if (phone.serviceStarting)
      throw (phone.crash = new Error("startForegroundService() did not call startForeground()"));
    phone.service = undefined;
  }
  return {
    async start(options) {
      stopService();
      if (phone.away || phone.refusesBackgroundWork) throw new Error("ForegroundServiceStartNotAllowedException");
      if (options.foregroundServiceType?.join() !== "dataSync")
        throw new Error("MissingForegroundServiceTypeException");
      phone.serviceStarting = true;
      setImmediate(() => {
        if (phone.launch !== launch) return;
        Object.assign(phone, { serviceStarting: false, service: options, headlessTasks: phone.headlessTasks + 1 });
        jest.requireActual("react-native").AppRegistry.startHeadlessTask(1, options.taskName, options);
      });
    },
    stop: async () => stopService(),
    async updateNotification(options) {
      if (!phone.service) throw (phone.crash = new Error("A notification was posted that nothing can remove."));
      phone.progressShown.push(options);
    },
    addListener() {},
    removeListeners() {},
  };
}

/** expo-background-task and expo-task-manager. `phone.runTask()` is the system's turn, and resolves with the result. */
export const taskModules = {
  ExpoBackgroundTask: (phone) => ({
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => void phone.tasks.add(name),
  }),
  ExpoTaskManager(phone) {
    let finish;
    return {
      __expo_module_name__: "ExpoTaskManager",
      EVENT_NAME: "TaskManager.executeTask",
      addListener(_, execute) {
        phone.runTask = () =>
          new Promise((resolve) => {
            const [taskName] = phone.tasks;
            phone.headlessTasks += 1;
            finish = resolve;
            execute({ data: {}, error: null, executionInfo: { taskName, eventId: "1" } });
          }).finally(() => (phone.headlessTasks -= 1));
      },
      isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
      unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
      notifyTaskFinishedAsync: async (_, { result }) => finish(result),
    };
  },
};
