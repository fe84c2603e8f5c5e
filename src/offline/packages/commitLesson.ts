import type { Context } from "./context";
import { pathOf, toJsonFile } from "./folder";
import { sumBytes, type ManifestLesson } from "./manifest";
import { LESSONS, writeRecord, type DownloadRecord, type PackageRequest } from "./records";

/** Makes a lesson whose files have arrived usable. Until the last write the old version stands, and after it the new. */
export async function commitLesson(context: Context, asked: PackageRequest, entry: ManifestLesson): Promise<void> {
  const { shelf, files, store, hash, clock, activity } = context;
  const { lesson } = entry;
  const json = await toJsonFile(lesson, hash);

  await shelf.withRequest(asked.programId, async (request) => {
    if (request?.id !== asked.id || request.manifest !== asked.manifest) return;
    const sizes = { [json.name]: json.bytes.length };
    for (const [name, file] of entry.files) {
      if ((await files.size(pathOf(name))) !== file.sizeBytes) {
        shelf.inventory.disk.delete(name);
        if (activity.vanished.has(name)) throw new Error("A file of the lesson does not stay on the device.");
        // The lesson is still pending, so the next run fetches the file again.
        activity.vanished.add(name);
        return;
      }
      sizes[name] = file.sizeBytes;
    }
    const record: DownloadRecord = {
      lessonId: lesson.id,
      programId: request.programId,
      localUri: pathOf(json.name),
      version: lesson.version,
      sizeBytes: sumBytes(entry.files) + json.bytes.length,
      downloadedAt: new Date(clock.now()).toISOString(),
      files: sizes,
    };
    await shelf.putFile(json);
    await writeRecord(store, LESSONS + lesson.id, record);
    shelf.inventory.downloads.set(lesson.id, record);
  });
}
