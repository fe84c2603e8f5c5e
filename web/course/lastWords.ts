import type { Launch } from "@/domain/coursePlayer";

type Cmi = Launch["cmi"];
type LastWords = { resumeKey: string; before: Cmi; set: Cmi };

const KEY = "pal.last-words";
const PLACE = ["cmi.location", "cmi.core.lesson_location", "cmi.suspend_data"];

/**
 * When its tab is closed or reloaded, the app is gone before it can store what the course reports on unloading. That
 * waits here for the next launch. Returns the function to call with each value that is set.
 */
export function noteLastWords({ resumeKey, cmi }: Launch): (name: string, value: string) => void {
  const words: LastWords = { resumeKey, before: { ...cmi }, set: {} };
  let leaving = false;
  // The host hears these before the course's frame does.
  for (const event of ["beforeunload", "pagehide"]) addEventListener(event, () => void (leaving = true));
  return (name, value) => {
    (leaving ? words.set : words.before)[name] = value;
    if (leaving) localStorage.setItem(KEY, JSON.stringify(words));
  };
}

/** Empty unless they are this SCO's, and the learner has not moved on in it elsewhere since. */
export function readLastWords({ resumeKey, cmi }: Launch): Cmi {
  try {
    const words = JSON.parse(localStorage.getItem(KEY) ?? "") as LastWords;
    const unmoved = PLACE.every((name) => [words.before[name], words.set[name] ?? null].includes(cmi[name]));
    return words.resumeKey === resumeKey && unmoved ? words.set : {};
  } catch {
    // There are none, or a course has written over them.
    return {};
  }
}
