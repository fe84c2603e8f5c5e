import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import type { FileAddress } from "../fileStore";
import { decodeStored } from "../storedValue";
import type { Context } from "./context";
import { pathOf, readJsonFile } from "./folder";
import { storedName } from "./manifest";
import { LESSONS, REQUESTS, type DownloadRecord } from "./records";
import type { OpenLesson } from "./types";

async function readRecord({ store }: Context, lessonId: string): Promise<DownloadRecord | null> {
  const text = await store.get(LESSONS + lessonId);
  const record = text === null ? null : decodeStored<DownloadRecord>(text);
  return record && (await store.get(REQUESTS + record.programId)) !== null ? record : null;
}

async function readWhole(context: Context, record: DownloadRecord): Promise<PackagedLesson | null> {
  for (const [name, size] of Object.entries(record.files)) {
    if ((await context.files.size(pathOf(name))) !== size) return null;
  }
  return readJsonFile<PackagedLesson>(context, record.localUri);
}

/**
 * Reads this one lesson from the device, so that it opens before the start-up checks are through.
 * `tidy` is called when a lesson turns out to be broken, and when files are released that nothing else needs.
 */
export function openLesson(context: Context, lessonId: string, tidy: () => Promise<void>): Promise<OpenLesson | null> {
  const { shelf, files, store } = context;
  return shelf.locked(async () => {
    const record = await readRecord(context, lessonId);
    if (!record) return null;
    const lesson = await readWhole(context, record);
    if (!lesson) {
      await store.remove(LESSONS + lessonId);
      void tidy();
      return null;
    }

    const addresses = new Map<string, FileAddress>();
    for (const file of lesson.files) {
      const name = storedName(file);
      if (!addresses.has(name)) addresses.set(name, await files.address(pathOf(name), file.mime));
    }
    const pin = [...addresses.keys()];
    shelf.pins.add(pin);

    return {
      lesson,
      uriOf: (file) => addresses.get(storedName(file))?.uri ?? missing(file),
      readText: async (file) => (await files.readText(pathOf(storedName(file)))) ?? missing(file),
      async release() {
        if (!shelf.pins.delete(pin)) return;
        await Promise.all([...addresses.values()].map((address) => address.release()));
        if (shelf.inventory.downloads.get(lessonId)?.localUri !== record.localUri) await tidy();
      },
    };
  });
}

function missing(file: MediaFile): never {
  throw new Error(`${file.name} is not among this lesson's files on the device.`);
}
