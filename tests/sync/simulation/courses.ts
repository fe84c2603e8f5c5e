import { ok, strictEqual } from "node:assert";
import { cmiOf, scoStateOf } from "@/domain/learning/scos";
import type { Snapshot } from "@/domain/schemas/progress";
import { openSco } from "@/offline/sync";
import type { Scene } from "./learner";
import type { User, World } from "./world";

/** The SCOs of the first edition, and of the one that replaces it. */
export const EDITIONS = [
  ["a", "b"],
  ["a", "b", "c"],
];

/** Each report adds a word to the suspend data, so a text that starts with another went on from it. */
const REPORTS = [
  { "cmi.completion_status": "incomplete", "cmi.success_status": "unknown" },
  { "cmi.completion_status": "completed", "cmi.success_status": "failed" },
  { "cmi.completion_status": "completed", "cmi.success_status": "unknown" },
  { "cmi.completion_status": "completed", "cmi.success_status": "passed", "cmi.score.raw": "80" },
];
const wordsOf = (text: string): string[] => text.split(" ").slice(0, -1);
const bestOf = (text: string): number => Math.max(-1, ...wordsOf(text).map((word) => Number(word[0])));

/** A launch stays open while other devices' states arrive under it. */
export async function playCourse({ world: { random }, user, tab, lesson }: Scene): Promise<void> {
  const { id: scoId } = random.pick(lesson.course!.items);
  const name = `${lesson.id} ${scoId}`;
  if (!tab.launches.has(name) || random.chance(0.3)) {
    const session = openSco(tab.engine, lesson, scoId);
    tab.launches.set(name, { session, text: session.cmi["cmi.suspend_data"] ?? "" });
  }
  const launch = tab.launches.get(name)!;
  const { saved, tried } = user.story.lesson(lesson.id);
  for (let pages = 1 + random.below(3); pages > 0; pages -= 1) {
    const report = random.pick([0, 0, 0, 0, 1, 2, 3]);
    const text = (launch.text += `${report}${user.mark}\0\ud800${random.uuid().slice(0, 8)} `);
    tried.places.push([scoId, text]);
    await launch.session.save({ ...REPORTS[report], "cmi.location": String(text.length), "cmi.suspend_data": text });
    saved.places.push([scoId, text]);
  }
}

/** Counts the SCOs in which two devices went on apart. */
export function coursesKept(server: Snapshot, { story }: User, { program }: World): number {
  let apart = 0;
  for (const lesson of program.lessons.filter(({ course }) => course)) {
    const row = server.progress.find(({ lessonId }) => lessonId === lesson.id);
    const { saved, tried } = story.lesson(lesson.id);
    const finished = new Set<string>();
    for (const scoId of EDITIONS[1]!) {
      const state = scoStateOf(row?.scos, lesson, scoId);
      const kept = cmiOf(state)["cmi.suspend_data"] ?? "";
      const best = bestOf(kept);
      ok(!state || tried.places.some(([id, text]) => id === scoId && text === kept), "A state was never reported.");
      strictEqual(state?.status, ["incomplete", "failed", "completed", "passed"][best], "A SCO's status reverted.");
      strictEqual(state?.scorePercent, best === 3 ? 80 : undefined, "A SCO's score is wrong.");
      const texts = saved.places.flatMap(([id, text]) => (id === scoId ? text : []));
      for (const text of texts) {
        const lead = best - bestOf(text) || wordsOf(kept).length - wordsOf(text).length;
        ok(lead >= 0, "A stale device replaced a later state.");
      }
      apart += Number(texts.some((text) => !kept.startsWith(text)));
      if (best >= 2) finished.add(scoId);
    }
    const finishes = (edition: number): boolean => EDITIONS[edition]!.every((scoId) => finished.has(scoId));
    if (row?.state === "completed") ok(finishes(0), "A course completed before its SCOs.");
    else ok(!finishes(lesson.version === 1 ? 0 : 1), "Every SCO is finished, and the lesson is not.");
  }
  return apart;
}
