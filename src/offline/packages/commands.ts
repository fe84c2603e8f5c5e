import { heldBytes, isCurrent, pendingLessons } from "./contents";
import type { Engine } from "./engine";
import { filesOf, sumBytes } from "./manifest";
import { manifestKey } from "./plan";
import { newRequest, SETTLED } from "./records";
import type { Downloads } from "./types";

type Name = "download" | "update" | "pause" | "resume" | "retry" | "allowMobileData" | "setWifiOnly";
export type Commands = Pick<Downloads, Name | "cancel" | "remove" | "removeAll">;

/** Each stores what the learner asked for, in one write per package. Fetching and sweeping follow from the records. */
export function createCommands({ storage, activity, random }: Engine): Commands {
  const { contents } = storage;
  const forgetProblems = (programId: string): void => activity.forgetProblems(manifestKey(programId));

  return {
    download: ({ id: programId, title }) =>
      storage.withRequest(programId, async (request, writer) => {
        if (request) return;
        const position = Math.max(0, ...[...contents.requests.values()].map((other) => other.position)) + 1;
        await writer.putRequest(newRequest({ id: random.uuid(), programId, title, position }));
        forgetProblems(programId);
      }),

    update: (programId) =>
      storage.editRequest(programId, (request) => {
        const files = filesOf(contents.manifests.get(programId)?.lessons ?? []);
        const keptBytes = sumBytes(files, (name, file) => heldBytes(contents, name, file));
        const mobileData = request.mobileData && pendingLessons(contents, request).length > 0;
        return { phase: "updating", keptBytes, offered: [], paused: false, mobileData };
      }),

    pause: (programId) => storage.editRequest(programId, () => ({ paused: true })),

    async resume(programId) {
      await storage.editRequest(programId, ({ paused }) => (paused ? { paused: false } : null));
      activity.assumeRoom();
    },

    async retry(programId) {
      // Without its ETag the manifest is fetched afresh, in case it was the manifest that arrived damaged.
      await storage.editRequest(programId, () => ({ unavailable: {}, paused: false, etag: undefined }));
      forgetProblems(programId);
    },

    allowMobileData: (programId) => storage.editRequest(programId, () => ({ mobileData: true })),

    setWifiOnly: (wifiOnly) => storage.locked((writer) => writer.setWifiOnly(wifiOnly)),

    cancel: (programId) =>
      storage.withRequest(programId, async (request, writer) => {
        if (!request || request.phase === "firstDownload") await writer.removeRequest(programId);
        else {
          const unfinished = contents.manifests.get(programId)?.lessons.filter((entry) => !isCurrent(contents, entry));
          const offered = unfinished?.map(({ lesson }) => lesson.id) ?? request.offered;
          await writer.putRequest({ ...request, ...SETTLED, offered });
        }
        forgetProblems(programId);
      }),

    remove: (programId) =>
      storage.locked((writer) => writer.removeRequest(programId)).then(() => forgetProblems(programId)),

    removeAll: () => storage.locked((writer) => writer.removeAll()).then(() => activity.forgetProblems("")),
  };
}
