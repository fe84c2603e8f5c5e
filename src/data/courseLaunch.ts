import { z } from "zod";
import type { Launch, ToHost } from "@/domain/coursePlayer";
import { isKept, judgedByMarks, launchCmi, type Learner } from "@/domain/learning/scoRuntime";
import type { Cmi } from "@/domain/learning/scos";
import type { CourseItem, CourseStandard } from "@/domain/schemas/course";
import { observable, type Observable } from "@/offline/observable";
import type { Clock } from "@/offline/ports";
import { CourseError, type HostListener } from "@/platform/course/types";

/** Values that are set together are saved together: "completed" and then "failed" is no completion. */
const SAVE_AFTER_MS = 250;
/** A course whose script hangs is closed without its last report. */
const CLOSING_MS = 2_000;
const LONGEST_VALUE = 64_000;
const LONGEST_ADDRESS = 300;

const messageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal(["failed", "complete", "finished", "exit", "left", "closed"]) }),
  z.object({ type: z.literal("set"), name: z.string(), value: z.string().max(LONGEST_VALUE) }),
  z.object({ type: z.literal("link"), address: z.string() }),
]);

/** Where one launch's reports go: to the learner's progress, or nowhere in a preview. */
export type CourseRecord = {
  /** What the course resumes from. */
  cmi: Cmi;
  /** Gets all that the course has set. */
  save(cmi: Cmi): void;
  /** The course sent the message of a plain simulation. */
  complete(): void;
};

export type LaunchState = {
  phase: "running" | "finished" | "closing" | "closed";
  problem?: unknown;
  /** A link to elsewhere that was tapped, and not followed. */
  link?: string;
};

export type CourseLaunch = HostListener & {
  state: Observable<LaunchState>;
  /** Lets the course report, and saves that, before the phase becomes "closed". */
  close(): void;
  /** Saves what waits, before the system stops the timers. */
  flush(): void;
  dismissLink(): void;
};

export type LaunchPlan = Pick<Launch, "title" | "language" | "resumeKey"> & {
  standard: CourseStandard;
  item: CourseItem;
  learner: Learner;
  record: CourseRecord;
  clock: Clock;
};

/** The app's side of one launch. Whatever the host says, it can write only this item's own state. */
export function createCourseLaunch(plan: LaunchPlan): CourseLaunch {
  const { item, learner, record, clock, title, language, resumeKey } = plan;
  const standard = item.sco ? plan.standard : "html";
  const state = observable<LaunchState>({ phase: "running" });
  const change = (part: Partial<LaunchState>): void => state.set({ ...state.get(), ...part });
  const isOpen = (): boolean => ["running", "finished"].includes(state.get().phase);
  const cmi = { ...record.cmi };
  let send: ((message: ToHost) => void) | undefined;
  let cancelSave: (() => void) | undefined;

  function flush(): void {
    if (!cancelSave) return;
    cancelSave();
    cancelSave = undefined;
    record.save(judgedByMarks(item, cmi));
  }

  function end(): void {
    flush();
    if (state.get().phase !== "closed") change({ phase: "closed" });
  }

  function close(): void {
    if (!isOpen()) return;
    if (!send || state.get().problem) return end();
    change({ phase: "closing" });
    send({ type: "close" });
    clock.after(CLOSING_MS, end);
  }

  const onProblem = (problem: unknown): void => void (isOpen() && !state.get().problem && change({ problem }));

  function onMessage(data: unknown): void {
    const message = messageSchema.safeParse(data).data;
    switch (message?.type) {
      case "set":
        if (!isKept(standard, message.name)) return;
        cmi[message.name] = message.value;
        cancelSave ??= clock.after(SAVE_AFTER_MS, flush);
        return;
      case "complete":
        return record.complete();
      case "finished":
        return void (isOpen() && change({ phase: "finished" }));
      case "link":
        return change({ link: message.address.slice(0, LONGEST_ADDRESS) });
      case "left":
        return onProblem(new CourseError("left"));
      case "failed":
        return onProblem(new CourseError("notLoaded"));
      case "exit":
        return close();
      case "closed":
        return end();
    }
  }

  return {
    state,
    close,
    flush,
    onMessage,
    onProblem,
    dismissLink: () => change({ link: undefined }),
    onConnected(toHost) {
      if (send) return;
      send = toHost;
      const given = launchCmi(standard, item, learner, record.cmi);
      send({ type: "launch", href: item.href, title, language, standard, resumeKey, cmi: given });
    },
  };
}
