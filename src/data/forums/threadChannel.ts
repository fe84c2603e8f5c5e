import { backoffMs } from "@/offline/backoff";
import { SILENCE_MS } from "@/offline/connection";
import type { Clock, Randomness } from "@/offline/ports";
import type { SocketMessage, SocketRequest, ThreadEvent } from "@/domain/schemas/forums";

export type ThreadListener = {
  onEvent(event: ThreadEvent): void;
  /** The subscription has just begun or resumed. Whatever happened before it has to be fetched. */
  onLive(): void;
  /** Nothing will be heard until the next `onLive`. */
  onLost?(): void;
};

/** Live news of one thread. `subscribe` returns the function that ends it. */
export type ThreadChannel = { subscribe(threadId: string, listener: ThreadListener): () => void };

export type SocketChannelOptions = { open(): WebSocket; clock: Clock; random: Pick<Randomness, "fraction"> };

export const PING_EVERY_MS = 25_000;

/** Holds a socket for each subscription and replaces it, with backoff, whenever it closes or falls silent. */
export function createSocketChannel({ open, clock, random }: SocketChannelOptions): ThreadChannel {
  function subscribe(threadId: string, listener: ThreadListener): () => void {
    let socket: WebSocket | undefined;
    let cancelTimer: (() => void) | undefined;
    let failures = 0;

    function wait(ms: number, then: () => void): void {
      cancelTimer?.();
      cancelTimer = clock.after(ms, then);
    }

    function send(request: SocketRequest): void {
      socket?.send(JSON.stringify(request));
    }

    // A phone that changes network is told nothing, so only a missing pong reveals a dead socket.
    function ping(): void {
      send({ type: "ping" });
      wait(SILENCE_MS, retry);
    }

    function disconnect(): void {
      cancelTimer?.();
      if (!socket) return;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }

    function retry(): void {
      disconnect();
      listener.onLost?.();
      failures += 1;
      wait(backoffMs(failures, random), connect);
    }

    function connect(): void {
      let live = false;
      socket = open();
      wait(SILENCE_MS, retry);
      socket.onclose = retry;
      socket.onopen = () => {
        send({ type: "subscribe", threadId });
        ping();
      };
      socket.onmessage = ({ data }) => {
        const message = JSON.parse(String(data)) as SocketMessage;
        // After a refusal, fetching the thread again shows the reader why.
        if (message.type === "error") return listener.onLive();
        if (message.type !== "pong") return listener.onEvent(message);
        wait(PING_EVERY_MS, ping);
        if (live) return;
        live = true;
        failures = 0;
        listener.onLive();
      };
    }

    connect();
    return disconnect;
  }

  return { subscribe };
}
