import { observable, type Observable } from "../observable";
import { requestsInOrder } from "./contents";
import type { Engine } from "./engine";
import { describePackage } from "./status";
import { throttled } from "./timing";
import type { DownloadsState, DownloadStatus } from "./types";

const REDRAW_MS = 200;
const AT_REST: DownloadStatus[] = ["done", "partlySaved"];

type DeviceState = Pick<DownloadsState, "phase" | "freeBytes">;

/** The downloads as screens see them. They are worked out only when somebody looks. */
export type View = Observable<DownloadsState> & {
  changed(change?: Partial<DeviceState>): void;
  /** Like `changed`, but at most five times a second, and only for packages that are under way. */
  progressed(): void;
};

export function createView(engine: () => Engine, clock: Engine["clock"], lifetime: AbortSignal): View {
  const device = observable<DeviceState>({ phase: "loading", freeBytes: null });
  let last: { device: DeviceState; state: DownloadsState } | undefined;
  let onlyProgress = false;

  function describe(): DownloadsState {
    const { contents } = engine().storage;
    const earlier = new Map(last?.state.packages.map((item) => [item.programId, item]));
    const packages = requestsInOrder(contents).map((request) => {
      const before = earlier.get(request.programId);
      return onlyProgress && before && AT_REST.includes(before.status)
        ? before
        : describePackage(engine(), request, before);
    });
    onlyProgress = true;
    const diskBytes = [...contents.sizes.values()].reduce((sum, size) => sum + size, 0);
    return { ...device.get(), packages, diskBytes, wifiOnly: contents.wifiOnly, quality: contents.quality };
  }

  return {
    subscribe: device.subscribe,
    get() {
      if (last?.device !== device.get()) last = { device: device.get(), state: describe() };
      return last.state;
    },
    changed(change) {
      onlyProgress = false;
      device.set({ ...device.get(), ...change });
    },
    progressed: throttled(clock, lifetime, REDRAW_MS, () => device.set({ ...device.get() })),
  };
}
