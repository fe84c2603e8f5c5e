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
  /** Listens until the returned function is called. `refetch` resolves to whether it succeeded. */
  follow(channel: ThreadChannel, threadId: string, refetch: () => Promise<boolean>): () => void;
};

export function createThreadLog(): ThreadLog {
  const events = observable<ThreadEvent[]>([]);
  const record = (event: ThreadEvent): void => events.set([...events.get(), event]);

  return {
    events,
    record,
    follow: (channel, threadId, refetch) =>
      channel.subscribe(threadId, {
        onEvent: record,
        async onLive() {
          const outdated = new Set(events.get());
          if (await refetch()) events.set(events.get().filter((event) => !outdated.has(event)));
        },
      }),
  };
}
