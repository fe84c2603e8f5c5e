import { copiesOf, shownReflections, storableText } from "@/domain/learning/reflections";
import { limits } from "@/domain/limits";
import type { Reflection } from "@/domain/schemas/progress";
import { countChars } from "@/domain/text";
import { createLocks } from "../locks";
import { observable, type Observable } from "../observable";
import { reportAs } from "../reportError";
import { SyncError } from "./errors";
import type { OverlongReflection } from "./overlongReflection";
import type { LessonRef, SyncEngine } from "./types";

export type ReflectionView = {
  /** What the box holds. */
  text: string;
  /** Texts written apart from it, on another device or in another tab. */
  others: Reflection[];
  /** "saved" only once all that was typed is in the lesson's progress. A "tooLong" text is kept on this device. */
  status: "untouched" | "saving" | "saved" | "tooLong" | "failed";
  /** Why the text is not saved. It stays in the box, and this stays until a save succeeds. */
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

/** Without `overlong`, a text over the limit is kept nowhere and its status is "failed". */
export function createReflectionEditor(
  engine: SyncEngine,
  lesson: LessonRef,
  overlong?: OverlongReflection,
): ReflectionEditor {
  const view = observable<ReflectionView>({ text: "", others: [], status: "untouched" });
  const inTurn = createLocks();
  /** The stored text that typing replaces. */
  let base: Reflection = { text: "", seen: {} };
  let writing: string | undefined;
  let overlongIsOurs = false;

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

  async function keepOverlong(place: OverlongReflection): Promise<void> {
    await place.keep({ text: view.get().text, base }).catch((cause: unknown) => {
      throw new SyncError("storage_failed", { cause });
    });
    overlongIsOurs = true;
    show({ status: "tooLong", error: new SyncError("reflection_too_long") });
  }

  async function restoreOverlong(): Promise<void> {
    const kept = await overlong?.read();
    if (!kept || view.get().status !== "untouched") return;
    base = kept.base;
    overlongIsOurs = true;
    show({ text: kept.text, status: "tooLong", error: new SyncError("reflection_too_long") });
  }

  function afterStoringBox(then?: () => Promise<unknown> | void): Promise<void> {
    return inTurn("box", async () => {
      try {
        if (overlong && countChars(view.get().text) > limits.reflectionChars) return await keepOverlong(overlong);
        await storeBox();
        if (overlongIsOurs) await overlong?.forget();
        overlongIsOurs = false;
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
      void inTurn("box", restoreOverlong).catch(reportAs("reading an overlong reflection"));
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
