import type { Package } from "@/domain/schemas/catalog";
import type { Tagged } from "@/offline/connection";
import { serverFiles, storedFiles, type LessonContent } from "./lessonFiles";
import type { Session } from "./session";

/** Going from one lesson to the next then costs a 304, however large the program is. */
async function currentPackage(
  { api, queries }: Session,
  programId: string,
  signal: AbortSignal,
): Promise<Package | undefined> {
  const key = ["tagged package", programId];
  const held = queries.getQueryData<Tagged<Package>>(key);
  const changed = await api.callIfChanged("GET /programs/{id}/package", held?.etag, {
    params: { id: programId },
    signal,
  });
  if (changed) queries.setQueryData(key, changed);
  return (changed ?? held)?.body;
}

/**
 * The downloaded version if there is one, held until `signal` aborts, and otherwise the server's.
 * Null when the program has no such lesson.
 */
export async function openLesson(
  session: Session,
  { programId, lessonId }: { programId: string; lessonId: string },
  signal: AbortSignal,
): Promise<LessonContent | null> {
  const stored = await session.library.openLesson(lessonId);
  if (stored) {
    const release = (): void => void stored.release().catch(String);
    if (signal.aborted) release();
    else signal.addEventListener("abort", release);
    return { lesson: stored.lesson, files: storedFiles(stored) };
  }
  const lesson = (await currentPackage(session, programId, signal))?.lessons.find(({ id }) => id === lessonId);
  return lesson ? { lesson, files: serverFiles(session) } : null;
}
