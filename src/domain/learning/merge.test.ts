import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { mergeAllWork, mergeWork, NO_WORK } from "./merge";

const RUNS = { numRuns: 2_000 };

// Few distinct values, so that ties, overlaps and related vectors are common.
const second = fc.integer({ min: 0, max: 24 }).map((quarters) => quarters / 4);
const spans = fc.array(fc.tuple(second, second), { maxLength: 5 });
const seen = fc.dictionary(fc.constantFrom("phone", "tablet", "constructor"), fc.nat(3), { noNullPrototype: true });
const sco = fc.record({
  status: fc.constantFrom("incomplete", "failed", "completed", "passed"),
  scorePercent: fc.constantFrom(undefined, 0, 50),
  moves: fc.nat(1),
  steps: fc.nat(1),
  saves: fc.nat(1),
  cmi: fc.constantFrom("{}", '{"a":"1"}', '{"a":"2"}'),
});
const work = fc.record({
  scos: fc.option(fc.dictionary(fc.constantFrom("a".repeat(16), "b".repeat(16)), sco), { nil: undefined }),
  state: fc.constantFrom("notStarted", "inProgress", "completed"),
  positionSec: fc.nat(5),
  timeSpentSec: fc.nat(5),
  updatedAt: fc.integer({ min: 0, max: 253_402_300_799_999 }).map((ms) => new Date(ms).toISOString()),
  watched: fc.dictionary(fc.constantFrom("a".repeat(64), "b".repeat(64)), spans),
  reflections: fc.array(fc.record({ text: fc.constantFrom("", "x", "y", "ζ"), seen }), { maxLength: 4 }),
});

// Compared as text: the server's ETag and the device's "did it change?" depend on the order too.
const same = (a, b) => void expect(JSON.stringify(a)).toBe(JSON.stringify(b));

describe("the merge's laws", () => {
  test("the order in which two devices report makes no difference", () => {
    fc.assert(
      fc.property(work, work, (a, b) => same(mergeWork(a, b), mergeWork(b, a))),
      RUNS,
    );
  });

  test("how reports are grouped into batches makes no difference", () => {
    fc.assert(
      fc.property(work, work, work, (a, b, c) => same(mergeWork(mergeWork(a, b), c), mergeWork(a, mergeWork(b, c)))),
      RUNS,
    );
  });

  test("merging many at once gives what merging them one by one gives", () => {
    fc.assert(fc.property(fc.array(work), (works) => same(mergeAllWork(works), works.reduce(mergeWork, NO_WORK))));
  });

  test("sending anything twice changes nothing", () => {
    fc.assert(
      fc.property(work, work, (a, b) => {
        const merged = mergeWork(a, b);
        for (const again of [a, b, merged, NO_WORK]) same(mergeWork(merged, again), merged);
      }),
      RUNS,
    );
  });

  test("a wrong clock decides nothing but the time shown", () => {
    fc.assert(
      fc.property(work, work, (a, b) => {
        const swapped = mergeWork({ ...a, updatedAt: b.updatedAt }, { ...b, updatedAt: a.updatedAt });
        same(swapped, mergeWork(a, b));
      }),
      RUNS,
    );
  });

  test("a second is watched after the merge exactly when one side had played it", () => {
    const file = "a".repeat(64);
    const covers = ({ watched }, at) => (watched[file] ?? []).some(([from, to]) => from < at && at < to);
    fc.assert(
      fc.property(work, work, second, (a, b, start) => {
        const at = start + 0.1;
        expect(covers(mergeWork(a, b), at)).toBe(covers(a, at) || covers(b, at));
      }),
      RUNS,
    );
  });
});

test("an older row takes nothing back, and minutes on two devices do not add up", () => {
  const newer = { ...NO_WORK, state: "completed", positionSec: 40, timeSpentSec: 100 };
  const older = { ...NO_WORK, state: "inProgress", positionSec: 55, timeSpentSec: 70 };
  expect(mergeWork(newer, older)).toMatchObject({ state: "completed", positionSec: 55, timeSpentSec: 100 });
});
