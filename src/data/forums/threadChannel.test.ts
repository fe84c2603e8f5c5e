import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { SILENCE_MS } from "@/offline/connection";
import { systemClock } from "@/offline/systemClock";
import { createSocketChannel, PING_EVERY_MS } from "./threadChannel";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function subscribed() {
  const sockets = [];
  const open = () => {
    const socket = { send: vi.fn(), close: vi.fn() };
    sockets.push(socket);
    return socket;
  };
  const onLive = vi.fn();
  const channel = createSocketChannel({ open, clock: systemClock, random: { fraction: () => 1 } });
  const stop = channel.subscribe("t", { onEvent: vi.fn(), onLive });
  const pong = () => sockets.at(-1).onmessage({ data: '{"type":"pong"}' });
  const accept = () => (sockets.at(-1).onopen(), pong());
  function waitAfterDrop() {
    const start = Date.now();
    sockets.at(-1).onclose();
    vi.advanceTimersToNextTimer();
    return Date.now() - start;
  }
  return { sockets, onLive, stop, pong, accept, waitAfterDrop };
}

test("a server that is down is not hammered, and the wait is short again after it returns", () => {
  const { accept, waitAfterDrop } = subscribed();
  expect(Array.from({ length: 7 }, waitAfterDrop)).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  accept();
  expect(waitAfterDrop()).toBe(1000);
});

test("a socket that died without closing is replaced, subscribed again and followed by one refetch", () => {
  const { sockets, onLive, accept, pong } = subscribed();
  accept();
  vi.advanceTimersByTime(PING_EVERY_MS);
  pong();
  expect(onLive).toHaveBeenCalledTimes(1);

  vi.advanceTimersByTime(PING_EVERY_MS + SILENCE_MS + 1000);
  expect(sockets[0].close).toHaveBeenCalled();
  accept();
  expect(JSON.parse(sockets[1].send.mock.calls[0][0])).toEqual({ type: "subscribe", threadId: "t" });
  expect(onLive).toHaveBeenCalledTimes(2);
});

test("a handshake that is never answered is given up, and leaving the thread ends the retries", () => {
  const { sockets, stop } = subscribed();
  vi.advanceTimersByTime(SILENCE_MS + 1000);
  expect(sockets).toHaveLength(2);
  stop();
  vi.advanceTimersByTime(600_000);
  expect(sockets).toHaveLength(2);
});
