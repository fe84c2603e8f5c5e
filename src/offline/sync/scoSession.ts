import { afterReport, cmiOf, scoStateOf, type Cmi } from "@/domain/learning/scos";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { SyncEngine } from "./types";

/** One launch of one SCO. */
export type ScoSession = {
  /** What the course resumes from. Empty at its first launch. */
  cmi: Cmi;
  /** Takes the elements that the course has set, all or only the new ones. Rejects as `saveSco` does. */
  save(set: Cmi): Promise<void>;
};

/**
 * Each save descends from the state that this launch began with, not from the lesson's latest. Otherwise a course left
 * open on a stale device would overtake, with its next save, whatever had arrived from another.
 *
 * With `afresh` the course starts from its beginning, and its status and score stay.
 */
export function openSco(engine: SyncEngine, lesson: PackagedLesson, scoId: string, afresh = false): ScoSession {
  let state = scoStateOf(engine.state.get().progress.get(lesson.id)?.work.scos, lesson, scoId);
  let cmi = afresh ? {} : cmiOf(state);
  return {
    cmi,
    save(set) {
      cmi = { ...cmi, ...set };
      state = afterReport(state, cmi);
      return engine.saveSco(lesson, scoId, state);
    },
  };
}
