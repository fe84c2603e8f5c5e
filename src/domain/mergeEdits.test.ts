import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeEdits, mergeLists } from "./mergeEdits";

test.each([
  ["an addition by each", "ab", "abm", "abt", "abtm"],
  ["my removal and their addition", "abc", "ac", "abtc", "atc"],
  ["my order and their addition", "abc", "cab", "abtc", "cabt"],
  ["their last addition last", "ab", "ba", "abt", "bat"],
  ["their order and my addition", "abc", "ambc", "cba", "cbam"],
  ["both rewritings of one item", "abc", "amc", "atc", "atmc"],
  ["the same addition once", "a", "an", "an", "an"],
])("merging lists keeps %s", (_name, base, mine, theirs, merged) => {
  expect(mergeLists([...base], [...mine], [...theirs]).join("")).toBe(merged);
});

test("merging lists loses no addition and brings back no removal", () => {
  const list = fc.uniqueArray(fc.nat(12));
  const property = fc.property(list, list, list, (base, mine, theirs) => {
    const kept = [...new Set([...mine, ...theirs])].filter(
      (item) => !base.includes(item) || (mine.includes(item) && theirs.includes(item)),
    );
    expect(mergeLists(base, mine, theirs).sort()).toEqual(kept.sort());
  });
  fc.assert(property, { seed: 1 });
});

test("a field that both changed keeps mine and reports theirs", () => {
  const base = { title: "Old", body: "Old", hours: "1", questions: [{ text: "A", points: 1 }] };
  const mine = { ...base, title: "Mine", body: "Mine", questions: [{ points: 1, text: "A" }] };
  const theirs = { ...base, title: "Theirs", hours: "2", questions: [] };
  expect(mergeEdits(base, mine, theirs)).toEqual({
    merged: { title: "Mine", body: "Mine", hours: "2", questions: [] },
    clashes: [{ field: "title", theirs: "Theirs" }],
  });
});
