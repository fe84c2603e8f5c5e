import { jobKey, type Context } from "./context";
import { heldBytes, isCurrent, pendingLessons } from "./inventory";
import { filesOf, sumBytes } from "./manifest";
import { LESSONS, REQUESTS, WIFI_ONLY, writeRecord } from "./records";
import type { Library } from "./types";

type Name = "download" | "update" | "pause" | "resume" | "retry" | "allowMobileData" | "setWifiOnly";
export type Commands = Pick<Library, Name | "cancel" | "remove" | "removeAll">;

/** Each stores what the learner asked for, in one write per package. Fetching and sweeping follow from the records. */
export function createCommands(context: Context): Commands {
  const { shelf, store, activity, random } = context;
  const { inventory } = shelf;

  function forgetProblems(programId: string): void {
    activity.diskFull = false;
    activity.vanished.clear();
    for (const key of activity.problems.keys()) if (key.startsWith(jobKey(programId))) activity.problems.delete(key);
  }

  async function dropRequest(programId: string): Promise<void> {
    await store.remove(REQUESTS + programId);
    inventory.requests.delete(programId);
    forgetProblems(programId);
  }

  return {
    download: ({ id: programId, title }) =>
      shelf.withRequest(programId, async (request) => {
        if (request) return;
        const position = Math.max(0, ...[...inventory.requests.values()].map((other) => other.position)) + 1;
        const untouched = { offered: [], unavailable: {}, paused: false, mobileData: false };
        await shelf.putRequest({ id: random.uuid(), programId, title, position, ...untouched });
        forgetProblems(programId);
      }),

    update: (programId) =>
      shelf.editRequest(programId, (request) => {
        const files = filesOf(inventory.manifests.get(programId)?.lessons ?? []);
        const held = sumBytes(files, (name, file) => heldBytes(inventory, name, file));
        const mobileData = request.mobileData && pendingLessons(inventory, request).length > 0;
        return { offered: [], paused: false, mobileData, keptBytes: held };
      }),

    pause: (programId) => shelf.editRequest(programId, () => ({ paused: true })),

    async resume(programId) {
      await shelf.editRequest(programId, ({ paused }) => (paused ? { paused: false } : null));
      activity.diskFull = false;
    },

    async retry(programId) {
      // Without its ETag the manifest is fetched afresh, in case it was the manifest that arrived damaged.
      await shelf.editRequest(programId, () => ({ unavailable: {}, paused: false, etag: undefined }));
      forgetProblems(programId);
    },

    allowMobileData: (programId) => shelf.editRequest(programId, () => ({ mobileData: true })),

    setWifiOnly: (wifiOnly) =>
      shelf.locked(async () => {
        await writeRecord(store, WIFI_ONLY, wifiOnly);
        inventory.wifiOnly = wifiOnly;
      }),

    cancel: (programId) =>
      shelf.withRequest(programId, async (request) => {
        if (request?.keptBytes === undefined) return dropRequest(programId);
        const unfinished = inventory.manifests.get(programId)?.lessons.filter((entry) => !isCurrent(inventory, entry));
        const offered = unfinished?.map(({ lesson }) => lesson.id) ?? request.offered;
        await shelf.putRequest({ ...request, offered, keptBytes: 0, paused: false, mobileData: false });
        forgetProblems(programId);
      }),

    remove: (programId) => shelf.locked(() => dropRequest(programId)),

    removeAll: () =>
      shelf.locked(async () => {
        // From the store and not the inventory, so that records too damaged to read go as well.
        for (const key of await store.keys(REQUESTS)) await dropRequest(key.slice(REQUESTS.length));
        for (const key of await store.keys(LESSONS)) await store.remove(key);
      }),
  };
}
