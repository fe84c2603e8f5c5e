import { changeRequest } from "./changeRequest";
import type { Engine } from "./engine";
import type { PackageRequest } from "./records";

export const NEXT_LESSONS = 3;

/**
 * What "Keep my next lessons" should hold now. A finished lesson leaves once it is closed. One that she has skipped
 * leaves only when the next three are all here, so that a jump ahead on a train takes nothing from her.
 */
export function lessonsToHold(engine: Engine, { programId, next: held = [] }: PackageRequest): string[] {
  const { nextLessons, storage } = engine;
  const unfinished = nextLessons.of(programId);
  if (!unfinished) return held;
  const ahead = unfinished.slice(0, NEXT_LESSONS);
  const haveArrived = ahead.every((id) => storage.contents.downloads.has(id));
  const open = storage.openLessons();
  const stays = (id: string): boolean => open.includes(id) || (!haveArrived && unfinished.includes(id));
  const saved = held.filter((id) => storage.contents.downloads.has(id));
  return [...new Set([...ahead, ...saved.filter(stays)])];
}

/** The request after the learner's progress, or null if that changes nothing. */
export function advance(engine: Engine, request: PackageRequest): PackageRequest | null {
  if (!request.keepNext) return null;
  const next = lessonsToHold(engine, request);
  const isSame = next.length === request.next?.length && next.every((id) => request.next?.includes(id));
  return isSame ? null : changeRequest(engine.storage.contents, request, { next });
}
