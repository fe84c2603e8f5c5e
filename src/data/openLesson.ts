import { canShow } from "@/domain/learning/knownLessons";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { ServerError, type Api } from "@/offline/connection";
import { reportAs } from "@/offline/reportError";
import { systemClock } from "@/offline/systemClock";
import { serverFiles, storedFiles, type LessonContent } from "./lessonFiles";
import type { Session } from "./session";

/** A learner with a downloaded quiz waits no longer than this to hear whether it has changed. */
const QUIZ_PATIENCE_MS = 3_000;

export type OpenedLesson = LessonContent & { downloaded: boolean };

/** The server's version of a quiz, if it comes quickly and this app can show it. Never rejects. */
export async function currentQuiz(api: Api, id: string): Promise<PackagedLesson | undefined> {
  if (!api.reachable.get()) return undefined;
  const waiting = new AbortController();
  const cancelTimer = systemClock.after(QUIZ_PATIENCE_MS, () => waiting.abort());
  const quiz = await api
    .call("GET /lessons/{id}", { params: { id }, signal: waiting.signal })
    .catch(reportAs("asking for a quiz's current version"));
  cancelTimer();
  return quiz && canShow(quiz) ? quiz : undefined;
}

/**
 * The downloaded version if there is one, held until `signal` aborts, and otherwise the server's. A quiz is the
 * server's whenever that answers. Null when the program has no such lesson.
 */
export async function openLesson(
  session: Session,
  { programId, lessonId }: { programId: string; lessonId: string },
  signal: AbortSignal,
): Promise<OpenedLesson | null> {
  const { api, downloads } = session;
  const stored = await downloads.openLesson(lessonId);
  if (stored) {
    const release = (): void => void stored.release().catch(reportAs("releasing a lesson's files"));
    if (signal.aborted) release();
    else signal.addEventListener("abort", release);
    const current = stored.lesson.type === "quiz" ? await currentQuiz(api, lessonId) : undefined;
    return { lesson: current ?? stored.lesson, files: storedFiles(stored), downloaded: true };
  }
  try {
    const lesson = await api.call("GET /lessons/{id}", { params: { id: lessonId }, signal });
    return lesson.programId === programId ? { lesson, files: serverFiles(session), downloaded: false } : null;
  } catch (error) {
    if (error instanceof ServerError && error.status === 404) return null;
    throw error;
  }
}
