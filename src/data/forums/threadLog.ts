import type { ThreadEvent } from "@/domain/schemas/forums";
import { observable, type Observable } from "@/offline/observable";
import type { ThreadChannel } from "./threadChannel";

/**
 * What has happened to a thread since it was last fetched whole. Screens lay it over the fetched pages, so that a
 * page that was slow to arrive cannot undo a newer event.
 */
export type ThreadLog = {
  events: Observable<ThreadEvent[]>;
  /** Adds what the user has just done, which the socket may be too late or too broken to report. */
  record(event: ThreadEvent): void;
  /** Listens until the returned function is called. */
  follow(channel: ThreadChannel, threadId: string, refetch: Refetch): () => void;
  /** Fetches the thread, unless the socket is keeping it current. */
  poll(refetch: Refetch): Promise<void>;
};

/** Resolves to whether it succeeded. */
type Refetch = () => Promise<boolean>;

export function createThreadLog(onRecorded?: (event: ThreadEvent) => void): ThreadLog {
  const events = observable<ThreadEvent[]>([]);
  let socket: "down" | "catching up" | "live" = "down";

  function record(event: ThreadEvent): void {
    events.set([...events.get(), event]);
    onRecorded?.(event);
  }

  async function catchUp(refetch: Refetch): Promise<void> {
    const outdated = new Set(events.get());
    const listening = socket !== "down";
    if (!(await refetch())) return;
    events.set(events.get().filter((event) => !outdated.has(event)));
    if (listening && socket !== "down") socket = "live";
  }

  return {
    events,
    record,
    poll: async (refetch) => (socket === "live" ? undefined : catchUp(refetch)),
    follow(channel, threadId, refetch) {
      socket = "down";
      return channel.subscribe(threadId, {
        onEvent: record,
        onLost: () => void (socket = "down"),
        onLive() {
          socket = "catching up";
          void catchUp(refetch);
        },
      });
    },
  };
}
