import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import { tooManyRequests, type RateLimit } from "./rateLimit";

const MINUTE_MS = 60_000;
/** An administrator may load a whole school through the API. */
const WRITES = { learner: { hits: 600, windowMs: MINUTE_MS }, admin: { hits: 10_000, windowMs: MINUTE_MS } };

type Window = { hits: number; endsAt: number };

/**
 * Limits each account on each route that writes, before the body is read. The counts are in this instance's memory, so
 * that they cost no write themselves.
 */
export function createWriteLimit(now: () => number): (request: FastifyRequest) => void {
  const windows = new LRUCache<string, Window>({ max: 100_000 });
  return ({ method, caller, routeOptions: { config } }) => {
    if (method === "GET" || method === "HEAD") return;
    const { hits, windowMs }: RateLimit = config.rateLimit ?? WRITES[caller.role];
    const key = `${caller.userId} ${method} ${config.url}`;
    let window = windows.get(key);
    if (!window || window.endsAt <= now()) windows.set(key, (window = { hits: 0, endsAt: now() + windowMs }));
    if (++window.hits > hits) throw tooManyRequests(window.endsAt - now());
  };
}
