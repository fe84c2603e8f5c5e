import { z } from "zod";
import { lessonSchema } from "@/domain/schemas/catalog";
import { createLocks } from "../locks";
import type { KeyValueStore } from "../ports";
import { reportAs, reportError } from "../reportError";
import { decodeStored, encodeStored } from "../storedValue";
import type { LessonRef, SyncEngine } from "./types";

/**
 * A page that closes cannot finish a write, and saving to the progress row every second would upload every second.
 * So an open lesson notes its running total under this prefix, and whatever is still there at the next start is saved.
 */
const NOTES = "lessons/timeSpent/";
const SAVE_EVERY_MS = 10_000;

const noteSchema = z.object({
  lesson: lessonSchema.pick({ id: true, programId: true, type: true }),
  totalSec: z.int().min(0),
});

type Ports = { store: KeyValueStore; sync: SyncEngine };

async function recoverNote({ store, sync }: Ports, key: string): Promise<void> {
  const text = await store.get(key);
  if (text === null) return;
  const { lesson, totalSec } = decodeStored(text, noteSchema);
  await sync.addTimeSpent(lesson, totalSec, 0);
  await store.remove(key);
}

/** Saves the time of lessons that were open when the app was closed, reloaded or killed. */
export async function recoverTimeSpent(ports: Ports): Promise<void> {
  for (const key of await ports.store.keys(NOTES)) {
    await recoverNote(ports, key).catch(reportAs("recovering time spent"));
  }
}

/** The time of one visit to a lesson. What cannot be stored is tried again with the next call. */
export type TimeCounter = {
  add(ms: number): void;
  /** For when no further call may come, as in the background. */
  save(): void;
  end(): void;
};

export function startTimeCounter(ports: Ports, { id, programId, type }: LessonRef): TimeCounter {
  const { store, sync } = ports;
  const lesson = { id, programId, type };
  const key = NOTES + id;
  const inTurn = createLocks();
  const storedSec = (): number => sync.state.get().progress.get(id)?.work.timeSpentSec ?? 0;
  let savedSec = storedSec();
  let unsavedMs = 0;
  let notedSec = 0;
  let reported = false;

  function step(work: () => Promise<void>): void {
    inTurn(key, work).catch((error: unknown) => {
      if (!reported) reportError(error, "storing time spent");
      reported = true;
    });
  }

  /** Another tab may have saved this visit's note, which must not count twice. Anything more is another device's. */
  function sinceSec(): number {
    if (storedSec() > Math.max(savedSec, notedSec)) savedSec = storedSec();
    return savedSec;
  }

  async function note(): Promise<void> {
    const totalSec = sinceSec() + Math.round(unsavedMs / 1000);
    if (totalSec === notedSec) return;
    notedSec = totalSec;
    await store.set(key, encodeStored({ lesson, totalSec }));
  }

  async function save(seconds = Math.floor(unsavedMs / 1000)): Promise<void> {
    await sync.addTimeSpent(lesson, seconds, sinceSec());
    savedSec += seconds;
    unsavedMs -= seconds * 1000;
  }

  step(() => recoverNote(ports, key));
  step(() => save(0));
  return {
    add(ms) {
      unsavedMs += ms;
      step(() => (unsavedMs >= SAVE_EVERY_MS ? save() : note()));
    },
    save: () => step(save),
    end: () =>
      step(async () => {
        await save(Math.round(unsavedMs / 1000));
        await store.remove(key);
      }),
  };
}
