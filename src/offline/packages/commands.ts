import { changeRequest, without } from "./changeRequest";
import { isCurrent, pendingLessons, recordsOf, requestsInOrder, wantedLessons } from "./contents";
import type { Engine } from "./engine";
import { lessonsToHold } from "./nextLessons";
import { manifestKey } from "./plan";
import { newRequest, SETTLED, type PackageRequest } from "./records";
import type { Downloads, ProgramRef } from "./types";

type Choosing = "download" | "keepNext" | "resize" | "update" | "setQuality" | "setWifiOnly";
type Running = "pause" | "resume" | "retry" | "allowMobileData";
type Removing = "cancel" | "remove" | "removeLessons" | "removeFinished" | "removeAll";
export type Commands = Pick<Downloads, Choosing | Running | Removing>;

type Edit = (request: PackageRequest) => Partial<PackageRequest> | null;

const wantsNothing = ({ chosen, next = [], keepNext }: PackageRequest): boolean =>
  chosen?.length === 0 && next.length === 0 && !keepNext;

/** Each stores what the learner asked for, in one write per package. Fetching and sweeping follow from the records. */
export function createCommands(engine: Engine): Commands {
  const { storage, activity, random, isLessonCompleted } = engine;
  const { contents } = storage;
  const forgetProblems = (programId: string): void => activity.forgetProblems(manifestKey(programId));

  function emptyRequest({ id: programId, title }: ProgramRef): PackageRequest {
    const position = Math.max(0, ...[...contents.requests.values()].map((other) => other.position)) + 1;
    return { ...newRequest({ id: random.uuid(), programId, title, position }), chosen: [] };
  }

  /** Changes what is wanted of a program. Only one with a title can get a new package, and an empty package is deleted. */
  function want(program: ProgramRef | string, edit: Edit): Promise<void> {
    const programId = typeof program === "string" ? program : program.id;
    return storage.withRequest(programId, async (stored, writer) => {
      const request = stored ?? (typeof program === "string" ? undefined : emptyRequest(program));
      const change = request && edit(request);
      if (!request || !change) return;
      const changed = changeRequest(contents, request, change);
      await (wantsNothing(changed) ? writer.removeRequest(programId) : writer.putRequest(changed));
      forgetProblems(programId);
    });
  }

  /** Takes lessons out. If one of them would come straight back as a next lesson, that ends too. */
  function dropping(request: PackageRequest, lessonIds: string[]): Partial<PackageRequest> {
    const comesBack = lessonIds.some((id) => request.next?.includes(id) && !isLessonCompleted(id));
    return { ...without(contents, request, lessonIds), keepNext: request.keepNext && !comesBack };
  }

  /** What had not arrived is no longer asked for: a saved lesson stays as it is, and waits for "Update" if it has changed. */
  function cancelling(request: PackageRequest): Partial<PackageRequest> {
    const unfinished = wantedLessons(contents, request).filter((entry) => !isCurrent(contents, entry));
    const ids = contents.manifests.has(request.programId) ? unfinished.map(({ lesson }) => lesson.id) : request.offered;
    const isAddition = request.phase === "adding" || !!request.chosen;
    const added = isAddition ? ids.filter((id) => !contents.downloads.has(id)) : [];
    return { ...SETTLED, ...dropping(request, added), offered: ids };
  }

  return {
    download: (program, lessonIds) =>
      want(program, ({ chosen, offered }) => {
        if (!chosen) return null;
        if (!lessonIds) return { chosen: undefined, keepNext: false, next: undefined, paused: false };
        const asked = new Set(lessonIds);
        const stillOffered = offered.filter((id) => !asked.has(id));
        return { chosen: [...new Set([...chosen, ...asked])], offered: stillOffered, paused: false };
      }),

    keepNext: (program, on) =>
      want(program, (request) => {
        if (!on) return { keepNext: false, next: request.next?.filter((id) => contents.downloads.has(id)) };
        const saved = recordsOf(contents, program.id).map(({ lessonId }) => lessonId);
        // Where her progress is not known yet, all that was saved stays until it is.
        const next = lessonsToHold(engine, request.chosen ? request : { ...request, next: saved });
        return { keepNext: true, next, chosen: request.chosen ?? [], paused: false };
      }),

    resize: (programId) => want(programId, () => ({ phase: "updating", resizing: true, paused: false })),

    update: (programId) =>
      storage.editRequest(programId, (request) => {
        const mobileData = request.mobileData && pendingLessons(contents, request).length > 0;
        return changeRequest(contents, request, { phase: "updating", offered: [], paused: false, mobileData });
      }),

    async setQuality(quality) {
      if (quality === contents.quality) return;
      // Otherwise the new setting would turn a change of size round, and fetch every video again.
      for (const { programId } of requestsInOrder(contents)) {
        await want(programId, ({ resizing }) => (resizing ? { resizing: false } : null));
      }
      await storage.locked((writer) => writer.setQuality(quality));
    },

    setWifiOnly: (wifiOnly) => storage.locked((writer) => writer.setWifiOnly(wifiOnly)),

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

    cancel: (programId) =>
      want(programId, (request) =>
        request.phase === "firstDownload" ? { chosen: [], next: [], keepNext: false } : cancelling(request),
      ),

    remove: (programId) =>
      storage.locked((writer) => writer.removeRequest(programId)).then(() => forgetProblems(programId)),

    removeLessons: (programId, lessonIds) => want(programId, (request) => dropping(request, lessonIds)),

    async removeFinished(only) {
      for (const programId of only ? [only] : [...contents.requests.keys()]) {
        await want(programId, (request) => {
          const wanted = wantedLessons(contents, request).map(({ lesson }) => lesson.id);
          return dropping(request, wanted.filter(isLessonCompleted));
        });
      }
    },

    removeAll: () => storage.locked((writer) => writer.removeAll()).then(() => activity.forgetProblems("")),
  };
}
