import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { afterReport } from "@/domain/learning/scos";
import { systemClock } from "@/offline/systemClock";
import { createCourseLaunch } from "./courseLaunch";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function launched(standard, item = {}, cmi = {}) {
  const [saves, sent] = [[], []];
  const launch = createCourseLaunch({
    standard,
    item: { id: "one", title: "", href: "index.html", sco: true, ...item },
    title: "Course",
    language: "en",
    learner: { id: "7", name: "Learner" },
    record: { cmi, save: (all) => saves.push(all), complete() {} },
    clock: systemClock,
  });
  launch.onConnected((message) => sent.push(message));
  const set = (name, value) => launch.onMessage({ type: "set", name, value });
  const status = () => {
    launch.flush();
    return afterReport(undefined, saves.at(-1)).status;
  };
  return { launch, saves, sent, set, status };
}

test("a course that never stops setting values is still saved within a second of each", () => {
  const { saves, set } = launched("scorm2004");
  for (let page = 0; page < 30; page += 1) {
    set("cmi.location", String(page));
    vi.advanceTimersByTime(100);
    if (page >= 5) expect(Number(saves.at(-1)["cmi.location"])).toBeGreaterThanOrEqual(page - 5);
  }
});

test("completed and then failed, set together, are never saved as a completion", () => {
  const { saves, set } = launched("scorm2004");
  set("cmi.completion_status", "completed");
  set("cmi.success_status", "failed");
  vi.runAllTimers();
  expect(saves.map((cmi) => afterReport(undefined, cmi).status)).toEqual(["failed"]);
});

test("the manifest's marks overrule the course, but not while it is under way", () => {
  const { set, status } = launched("scorm12", { masteryScore: 80 });
  set("cmi.core.lesson_status", "incomplete");
  set("cmi.core.score.raw", "90");
  expect(status()).toBe("incomplete");
  set("cmi.core.score.raw", "79");
  set("cmi.core.lesson_status", "completed");
  expect(status()).toBe("failed");
  set("cmi.core.score.raw", "80");
  expect(status()).toBe("passed");

  const newer = launched("scorm2004", { completionThreshold: 0.75, scaledPassingScore: 0.5 });
  newer.set("cmi.progress_measure", "0.8");
  expect(newer.status()).toBe("completed");
  newer.set("cmi.score.scaled", "0.4");
  expect(newer.status()).toBe("failed");
});

test("nothing is saved of what a host makes up", () => {
  const { launch, saves, set } = launched("scorm12");
  for (const message of [null, "set", 7, { type: "set" }, { type: "link", address: {} }]) launch.onMessage(message);
  for (const name of ["__proto__", "cmi.core.student_id", "cmi.success_status", "cmi.objectives.9999.id"])
    set(name, "x");
  for (const value of [{}, 7, "x".repeat(64_001)]) set("cmi.suspend_data", value);
  const page = launched("scorm12", { sco: false });
  page.set("cmi.core.lesson_status", "passed");
  vi.runAllTimers();
  expect([saves, page.saves, launch.state.get()]).toEqual([[], [], { phase: "running" }]);
});

test("a course that hangs is closed all the same, with what it had set", () => {
  const { launch, saves, sent, set } = launched("scorm12");
  set("cmi.core.lesson_location", "4");
  launch.close();
  expect([sent.at(-1), launch.state.get().phase]).toEqual([{ type: "close" }, "closing"]);
  vi.runAllTimers();
  expect([saves, launch.state.get().phase]).toEqual([[{ "cmi.core.lesson_location": "4" }], "closed"]);
});

test("a package that was replaced by the other SCORM version is not handed elements that it lacks", () => {
  const { sent } = launched("scorm2004", {}, { "cmi.core.lesson_location": "4" });
  expect(sent[0].cmi).toEqual({ "cmi.learner_id": "7", "cmi.learner_name": "Learner", "cmi.entry": "ab-initio" });
});
