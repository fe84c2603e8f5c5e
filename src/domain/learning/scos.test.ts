import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { afterReport, cmiOf, courseResultOf, mergeScos } from "./scos";

const after = (reports, from?) => reports.reduce(afterReport, from);
const merged = (a, b) => mergeScos([{ sco: a }, { sco: b }]).sco;
const pages = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => ({ "cmi.location": String(from + n) }));

const report = fc.record(
  {
    "cmi.location": fc.constantFrom("1", "2", "3"),
    "cmi.suspend_data": fc.constantFrom("", "a", "\0\ud800"),
    "cmi.completion_status": fc.constantFrom("incomplete", "completed"),
    "cmi.success_status": fc.constantFrom("unknown", "failed", "passed"),
    "cmi.score.raw": fc.constantFrom("", "10", "90", "x"),
    "cmi.session_time": fc.constantFrom("PT1S", "PT2S"),
  },
  { requiredKeys: [] },
);
const reports = fc.array(report, { minLength: 1, maxLength: 6 });

test("whatever a course reports, a state that it went on from never replaces the later one", () => {
  fc.assert(
    fc.property(reports, reports, (earlier, further) => {
      const [stale, later] = [after(earlier), after([...earlier, ...further])];
      expect(merged(stale, later)).toEqual(later);
      expect(merged(later, stale)).toEqual(later);
    }),
    { numRuns: 2_000 },
  );
});

test("a course left open on a stale device does not overtake one that went further", () => {
  const shared = after(pages(1, 2));
  const further = after(pages(3, 5), shared);
  const ticks = Array.from({ length: 500 }, (_, n) => ({ "cmi.location": "3", "cmi.suspend_data": `timer ${n}` }));
  expect(cmiOf(merged(further, after(ticks, shared)))).toEqual({ "cmi.location": "5" });
});

test("a pass on one device outranks any number of pages on another", () => {
  const passed = after([{ "cmi.core.lesson_status": "passed", "cmi.core.score.raw": "80" }]);
  expect(merged(after(pages(1, 50)), passed)).toMatchObject({ status: "passed", scorePercent: 80 });
});

describe("status and score", () => {
  test.each([
    [{ "cmi.core.lesson_status": "browsed" }, "incomplete"],
    [{ "cmi.core.lesson_status": "completed" }, "completed"],
    [{ "cmi.completion_status": "completed", "cmi.success_status": "unknown" }, "completed"],
    [{ "cmi.completion_status": "completed", "cmi.success_status": "failed" }, "failed"],
    [{ "cmi.completion_status": "incomplete", "cmi.success_status": "passed" }, "passed"],
  ])("%o is %s", (cmi, status) => expect(after([cmi]).status).toBe(status));

  test.each([
    [{ "cmi.core.score.raw": "85" }, 85],
    [{ "cmi.core.score.raw": "7", "cmi.core.score.min": "", "cmi.core.score.max": "8" }, 87.5],
    [{ "cmi.core.score.raw": "60", "cmi.core.score.min": "0", "cmi.core.score.max": "0" }, 60],
    [{ "cmi.score.raw": "3", "cmi.score.scaled": "0.29" }, 29],
    [{ "cmi.score.scaled": "-0.5" }, 0],
    [{ "cmi.score.raw": "" }, undefined],
  ])("%o scores %s", (cmi, percent) => expect(after([cmi]).scorePercent).toBe(percent));

  const result = (status, score) => ({ "cmi.core.lesson_status": status, "cmi.core.score.raw": score });

  test("a running score gives way to the final one", () => {
    expect(after([result("incomplete", "100"), result("failed", "40")]).scorePercent).toBe(40);
  });

  test("going through a passed course again takes back neither the pass nor its score", () => {
    const again = after([result("passed", "80"), result("incomplete", "100"), result("failed", "40")]);
    expect(again).toMatchObject({ status: "passed", scorePercent: 80 });
    expect(after([result("passed", "90")], again).scorePercent).toBe(90);
  });

  test("a course's result leaves out the SCOs that a new edition dropped, and waits for those that it added", () => {
    const scos = {
      a: after([result("passed", "80")]),
      b: after([result("passed", "90")]),
      c: after([result("failed", "0")]),
    };
    expect(courseResultOf(scos, ["a", "b"])).toEqual({ status: "passed", scorePercent: 85 });
    expect(courseResultOf(scos, ["a", "d"])).toEqual({ status: "incomplete", scorePercent: 80 });
    expect(courseResultOf({ a: scos.a }, ["d"])).toEqual({ status: "passed", scorePercent: 80 });
  });
});

test.each(["", "null", "{", '{"cmi.location":3}'])(
  "stored text %j, which is no CMI data, starts the course afresh",
  (cmi) => expect(cmiOf({ ...after(pages(1, 1)), cmi })).toEqual({}),
);
