import { quizIdOf } from "@/domain/contentId";
import { applyCompletionRule, videoOf, type VideoFile } from "@/domain/learning/completion";
import { isTooLarge, mergeWork, NO_WORK, sameWork, type Work } from "@/domain/learning/merge";
import { storableText, vectorOfEdit } from "@/domain/learning/reflections";
import { scoreAnswers } from "@/domain/learning/scoring";
import { finishesCourse, mergeScos, resultsOnly, scoKeyOf, scoKeysOf } from "@/domain/learning/scos";
import { limits } from "@/domain/limits";
import { recordingIdOf } from "@/domain/recordings";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { Span } from "@/domain/schemas/progress";
import { countChars } from "@/domain/text";
import type { Observable } from "../observable";
import { reportAs } from "../reportError";
import { SyncError } from "./errors";
import type { RecordStore } from "./recordStore";
import { quizStatusOf } from "./lessonViews";
import { damagedWorkOf } from "./queueViews";
import { queued, type QueueFields } from "./storedSchemas";
import type {
  ItemRef,
  LearningCalls,
  LessonRef,
  LocalAttempt,
  LocalProgress,
  QuizDraft,
  SyncPorts,
  SyncState,
} from "./types";
import { wallTime } from "./wallTime";

function seconds(value: number): number {
  return Number.isFinite(value) ? Math.max(0, Math.round(value * 1000) / 1000) : 0;
}

export function createLearningCalls(
  { deviceId, clock, random }: SyncPorts,
  records: RecordStore,
  state: Observable<SyncState>,
): LearningCalls {
  function record(
    lesson: LessonRef,
    add: (held: Work) => Partial<Work>,
    playback?: { video: VideoFile; resumeSec: number },
  ): Promise<void> {
    return records.update("progress", lesson.id, (stored) => {
      const row: LocalProgress = stored ?? {
        lessonId: lesson.id,
        programId: lesson.programId,
        work: NO_WORK,
        edits: 0,
        pendingSync: false,
      };
      const merged = mergeWork(row.work, { ...NO_WORK, state: "inProgress", ...add(row.work) });
      const work = applyCompletionRule(merged, lesson.type, playback ? [playback.video] : []);
      const resume = playback ? { sec: playback.resumeSec, mergedSec: work.positionSec } : row.resume;
      if (sameWork(work, row.work)) return { ...row, resume };
      const updatedAt = wallTime(clock);
      const completedAt = work.state === "completed" && row.work.state !== "completed" ? updatedAt : row.completedAt;
      return queued({ ...row, resume, completedAt, work: { ...work, updatedAt }, edits: row.edits + 1 });
    });
  }

  /** A damaged row took this device's count of its edits with it. Counting anew, they would pass for older ones. */
  function writerOf(lesson: LessonRef): string {
    const losses = records.timesDamaged("progress", lesson.id);
    return losses === 0 ? deviceId : `${deviceId.slice(0, 48)}_${losses}`;
  }

  function changeRefused({ kind, id }: ItemRef, change: <Item extends QueueFields>(item: Item) => Item): Promise<void> {
    return kind === "progress"
      ? records.update("progress", id, (row) => (row?.refused ? change(row) : row))
      : records.update("attempts", id, (attempt) => (attempt?.refused ? change(attempt) : attempt));
  }

  function newDraft({ id, programId, version, questions, quizSettings }: PackagedLesson): QuizDraft {
    if (!questions || !quizSettings) throw new TypeError(`Lesson ${id} is not a quiz.`);
    const answers = questions.map((): number[] => []);
    return {
      attemptId: random.uuid(),
      lessonId: id,
      programId,
      lessonVersion: version,
      questions,
      quizSettings,
      answers,
    };
  }

  return {
    addTimeSpent: (lesson, added, sinceSec) =>
      record(lesson, (held) => ({ timeSpentSec: (sinceSec ?? held.timeSpentSec) + Math.floor(seconds(added)) })),

    async savePlayback(lesson, { positionSec, played }) {
      const video = videoOf(lesson);
      if (!video) throw new TypeError(`Lesson ${lesson.id} has no video.`);
      const resumeSec = seconds(positionSec);
      const watched = { [recordingIdOf(video)]: played.map(([from, to]): Span => [seconds(from), seconds(to)]) };
      await record(lesson, () => ({ positionSec: Math.floor(resumeSec), watched }), { video, resumeSec });
    },

    completeSimulation: (lesson) => record(lesson, () => (lesson.type === "simulation" ? { state: "completed" } : {})),

    async saveSco(lesson, scoId, reached) {
      const reported = { [scoKeyOf(lesson, scoId)]: reached };
      let fits = true;
      await record(lesson, (held) => {
        const whole = mergeScos([held.scos, reported]);
        fits = !isTooLarge({ ...held, scos: whole });
        const scos = fits ? whole : mergeScos([held.scos, resultsOnly(held.scos, reported)]);
        return { scos, state: finishesCourse(scos, scoKeysOf(lesson)) ? "completed" : "inProgress" };
      });
      if (!fits) throw new SyncError("course_state_too_large");
    },

    async saveReflection(lesson, typed, typedInto) {
      if (countChars(typed) > limits.reflectionChars) throw new SyncError("reflection_too_long");
      let seen = typedInto;
      await record(lesson, (held) => {
        seen = vectorOfEdit(held.reflections, typedInto, writerOf(lesson));
        return { reflections: [{ text: storableText(typed), seen }] };
      });
      return seen;
    },

    async startAttempt(lesson) {
      // Counting attempts in tables that were never read would unlock the quiz.
      if (!state.get().loaded || state.get().storageFailure === "read") await records.load();
      let draft = newDraft(lesson);
      const begun = await records.read("drafts", lesson.id);
      const submitted = begun && (await records.read("attempts", begun.attemptId));
      if (quizStatusOf(state.get(), lesson).locked) throw new SyncError("quiz_locked");
      await records.update("drafts", lesson.id, (stored) => {
        if (stored && stored.attemptId !== submitted?.id) draft = stored;
        return draft;
      });
      return draft;
    },

    saveAnswer: (draft, question, options) =>
      records.update("drafts", draft.lessonId, (stored) => {
        if (stored?.attemptId !== draft.attemptId) return stored;
        return { ...stored, answers: stored.answers.map((chosen, index) => (index === question ? options : chosen)) };
      }),

    async submitAttempt(draft) {
      const { attemptId: id, lessonId, programId, lessonVersion, answers } = draft;
      const given = { id, lessonId, programId, lessonVersion, answers, at: wallTime(clock) };
      const taken = { quizId: quizIdOf(draft), passPercent: draft.quizSettings.passPercent };
      const score = { ...scoreAnswers(draft, answers), overLimit: false };
      let attempt: LocalAttempt = { ...given, ...taken, ...score, pendingSync: true };
      await records.update("attempts", id, (stored) => (attempt = stored ?? attempt));
      // The attempt is safe. A draft that outlives it is recognised by its id, and the failure shows in `state`.
      await records
        .update("drafts", lessonId, (stored) => (stored?.attemptId === id ? undefined : stored))
        .catch(reportAs("removing a submitted quiz draft"));
      return attempt;
    },

    sendAgain: (item) => changeRefused(item, queued),
    dismiss: (item) => changeRefused(item, (refused) => ({ ...refused, dismissed: true })),
    dismissDamage: () =>
      records.update("marks", "last", (mark) => ({ ...mark, damageDismissed: damagedWorkOf(state.get()) })),
  };
}
