import { EventEmitter } from "node:events";
import type { ThreadChannel } from "@/data/forums/threadChannel";
import type { ThreadEvent } from "@/domain/schemas/forums";

/** The forum socket as an in-memory emitter with the same events. */
export function createMemoryChannel(): ThreadChannel & { emit(event: ThreadEvent): void; reconnect(): void } {
  const emitter = new EventEmitter();
  const live = Symbol("live");
  return {
    subscribe(threadId, { onEvent, onLive }) {
      emitter.on(threadId, onEvent).on(live, onLive);
      onLive();
      return () => void emitter.off(threadId, onEvent).off(live, onLive);
    },
    emit: (event) => void emitter.emit(event.threadId, event),
    reconnect: () => void emitter.emit(live),
  };
}
