import { copiesOf, shownReflections, storableText } from "@/domain/learning/reflections";
import type { Reflection } from "@/domain/schemas/progress";
import { createLocks } from "../locks";
import { observable, type Observable } from "../observable";
import type { LessonRef, SyncEngine } from "./types";

export type ReflectionView = {
  /** What the box holds. */
  text: string;
  /** Texts written apart from it, on another device or in another tab. */
  others: Reflection[];
  /** "saved" only once the device has stored all that was typed. */
  status: "untouched" | "saving" | "saved" | "failed";
  /** Why the status is "failed". The text stays in the box. */
  error?: unknown;
};

/** One reflection box. The calls never reject: a failure shows in `view`. */
export type ReflectionEditor = {
  view: Observable<ReflectionView>;
  /** Follows the engine until the returned function is called. */
  watch(): () => void;
  type(text: string): Promise<void>;
  /** Tries a failed save again. */
  retry(): Promise<void>;
  discard(other: Reflection): Promise<void>;
  /** Puts `other` in the box. The box's text becomes one of the others. */
  switchTo(other: Reflection): Promise<void>;
};

export function createReflectionEditor(engine: SyncEngine, lesson: LessonRef): ReflectionEditor {
  const view = observable<ReflectionView>({ text: "", others: [], status: "untouched" });
  const inTurn = createLocks();
  /** The stored text that typing replaces. */
  let base: Reflection = { text: "", seen: {} };
  let writing: string | undefined;

  const held = (): Reflection[] => engine.state.get().progress.get(lesson.id)?.work.reflections ?? [];
  const isHeld = (text: string): boolean => held().some((reflection) => reflection.text === text);

  function show(change: Partial<ReflectionView> = {}): void {
    const next = { ...view.get(), ...change };
    const shown = shownReflections(held());
    // Until the learner types, the box follows what arrives. After that, nothing changes under their hands.
    if (next.status === "untouched") {
      base = shown.find(({ text }) => text === base.text) ?? shown[0] ?? copiesOf("", held());
      next.text = base.text;
    }
    const others = shown.filter(({ text }) => text !== base.text && text !== writing);
    if (JSON.stringify(others) !== JSON.stringify(next.others)) next.others = others;
    const before = view.get();
    if (next.text !== before.text || next.others !== before.others || "status" in change) view.set(next);
  }

  /** With `again`, an unchanged text is written too, as an edit that no discard made elsewhere has seen. */
  async function storeBox(again = false): Promise<void> {
    const text = storableText(view.get().text);
    if (text === base.text && (text === "" || (isHeld(text) && !again))) return;
    const typedInto = isHeld(base.text) ? copiesOf(base.text, held()).seen : base.seen;
    writing = text;
    try {
      base = { text, seen: await engine.saveReflection(lesson, text, typedInto) };
    } finally {
      writing = undefined;
    }
  }

  function afterStoringBox(then?: () => Promise<unknown> | void): Promise<void> {
    return inTurn("box", async () => {
      try {
        await storeBox();
        await then?.();
        show({ status: storableText(view.get().text) === base.text ? "saved" : "saving", error: undefined });
      } catch (error) {
        show({ status: "failed", error });
      }
    });
  }

  show();
  return {
    view,
    watch() {
      show();
      return engine.state.subscribe(() => show());
    },
    type(text) {
      show({ text, status: "saving" });
      return afterStoringBox();
    },
    retry: () => afterStoringBox(),
    discard: (other) =>
      afterStoringBox(async () => {
        // Two devices that each discard the other's text would otherwise be left with none.
        await storeBox(true);
        await engine.saveReflection(lesson, "", other.seen);
      }),
    switchTo: (other) =>
      afterStoringBox(() => {
        base = other;
        show({ text: other.text, status: "saved" });
      }),
  };
}
