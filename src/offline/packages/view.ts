import { observable, type Observable } from "../observable";
import type { Context } from "./context";
import { requestsInOrder } from "./inventory";
import { describePackage } from "./status";
import { alarm } from "./timing";
import type { LibraryState } from "./types";

const REDRAW_MS = 200;

type Facts = Pick<LibraryState, "phase" | "freeBytes">;

/** The library as screens see it. It is worked out only when somebody looks. */
export type View = Observable<LibraryState> & {
  changed(facts?: Partial<Facts>): void;
  /** Like `changed`, but at most five times a second, and only for packages that are under way. */
  progressed(): void;
};

export function createView(context: () => Context, clock: Context["clock"], lifetime: AbortSignal): View {
  const facts = observable<Facts>({ phase: "loading", freeBytes: null });
  let last: { facts: Facts; state: LibraryState } | undefined;
  let onlyProgress = false;

  function describe(): LibraryState {
    const { inventory } = context().shelf;
    const earlier = new Map(last?.state.packages.map((item) => [item.programId, item]));
    const packages = requestsInOrder(inventory).map((request) => {
      const before = earlier.get(request.programId);
      return onlyProgress && before?.status === "done" ? before : describePackage(context(), request, before);
    });
    onlyProgress = true;
    const diskBytes = [...inventory.disk.values()].reduce((sum, size) => sum + size, 0);
    return { ...facts.get(), packages, diskBytes, wifiOnly: inventory.wifiOnly };
  }

  return {
    subscribe: facts.subscribe,
    get() {
      if (last?.facts !== facts.get()) last = { facts: facts.get(), state: describe() };
      return last.state;
    },
    changed(change) {
      onlyProgress = false;
      facts.set({ ...facts.get(), ...change });
    },
    progressed: alarm(clock, lifetime, REDRAW_MS, () => facts.set({ ...facts.get() })),
  };
}
