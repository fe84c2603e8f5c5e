import { mapAtOnce } from "@/domain/atOnce";
import type { Engine } from "./engine";
import { CALLS_AT_ONCE, pathOf, toJsonFile } from "./folder";
import { sumBytes, type ManifestLesson } from "./manifest";
import type { DownloadRecord, PackageRequest } from "./records";

/** Makes a lesson whose files have arrived usable. Until the last write the old version stands, and after it the new. */
export async function commitLesson(engine: Engine, asked: PackageRequest, entry: ManifestLesson): Promise<void> {
  const { storage, files, hash, clock, activity } = engine;
  const { lesson, contentId } = entry;
  const json = await toJsonFile(lesson, hash);
  if (lesson.course) await engine.keepCoursePlayer();

  await storage.withRequest(asked.programId, async (request, writer) => {
    if (request?.id !== asked.id || request.manifest !== asked.manifest) return;
    const sizes = { [json.name]: json.bytes.length };
    const found = await mapAtOnce(CALLS_AT_ONCE, [...entry.files.keys()], (name) => files.size(pathOf(name)));
    for (const [index, [name, file]] of [...entry.files].entries()) {
      if (found[index] !== file.sizeBytes) {
        storage.noteSize(name, null);
        if (activity.noteVanished(name)) throw new Error("A file of the lesson does not stay on the device.");
        // The lesson is still pending, so the next run fetches the file again.
        return;
      }
      sizes[name] = file.sizeBytes;
    }
    const record: DownloadRecord = {
      lessonId: lesson.id,
      programId: request.programId,
      localUri: pathOf(json.name),
      version: lesson.version,
      contentId,
      sizeBytes: sumBytes(entry.files) + json.bytes.length,
      downloadedAt: new Date(clock.now()).toISOString(),
      files: sizes,
    };
    await writer.putLesson(record, json);
  });
}
