import { blankReflection, shownReflections } from "@/domain/learning/reflections";
import type { Reflection } from "@/domain/schemas/progress";
import { observable, type Observable } from "@/offline/observable";
import { lessonViewOf, SyncError, type LessonRef, type SyncEngine } from "@/offline/sync";

export type ReflectionView = {
  text: string;
  status: "blank" | "saving" | "saved" | "tooLong" | "failed";
  /** Texts that were written apart from this one. */
  others: Reflection[];
};

export type ReflectionEditor = {
  view: Observable<ReflectionView>;
  /** Follows what other devices and tabs write, until the returned function is called. */
  watch(): () => void;
  type(text: string): void;
  /** Stores the box's text unless it is stored already. */
  save(): Promise<void>;
  /** Discards one of the `others`, or with "own" the text in the box, whose place the first of them takes. */
  discard(which: Reflection | "own"): Promise<void>;
};

/** Stores each keystroke, one write at a time, as an edit of the text that it was typed into. */
export function createReflectionEditor(sync: SyncEngine, lesson: LessonRef): ReflectionEditor {
  const held = (): Reflection[] => lessonViewOf(sync.state.get(), lesson.id).reflections;
  let stored = blankReflection([]);
  let text = "";
  let writing: string | undefined;
  let failure: "tooLong" | "failed" | undefined;
  /** A box that the learner has just emptied stays empty, rather than filling with another device's text. */
  let typedHere = false;

  function look(): ReflectionView {
    const shown = shownReflections(held());
    const settled = text === stored.text && writing === undefined;
    if (settled) {
      const successor = text === "" && typedHere ? undefined : shown[0];
      stored = shown.find((other) => other.text === text) ?? successor ?? blankReflection(held());
      text = stored.text;
    }
    return {
      text,
      status: settled ? (text === "" ? "blank" : "saved") : (failure ?? "saving"),
      others: shown.filter((other) => other.text !== stored.text && other.text !== writing),
    };
  }

  const view = observable(look());
  const show = (): void => view.set(look());

  async function save(): Promise<void> {
    if (writing !== undefined) return;
    while (text !== stored.text) {
      const typed = (writing = text);
      try {
        stored = { text: typed, seen: await sync.saveReflection(lesson, typed, stored.seen) };
        failure = undefined;
      } catch (error) {
        failure = error instanceof SyncError && error.code === "reflection_too_long" ? "tooLong" : "failed";
        if (text === typed) break;
      }
    }
    writing = undefined;
    show();
  }

  return {
    view,
    save,
    watch() {
      show();
      return sync.state.subscribe(show);
    },
    type(typed) {
      text = typed;
      typedHere = true;
      show();
      void save();
    },
    async discard(which) {
      if (which !== "own") return void (await sync.saveReflection(lesson, "", which.seen));
      text = "";
      typedHere = false;
      await save();
    },
  };
}
