import fc from "fast-check";
import { expect, test } from "vitest";
import {
  copiesOf,
  keepsMoreThan,
  latestReflections,
  shownReflections,
  storableText,
  vectorOfEdit,
} from "./reflections";

const mergeReflections = (a, b) => latestReflections([...a, ...b]);
const texts = (held) =>
  shownReflections(held)
    .map(({ text }) => text)
    .sort();

function edit(held, device, from, text) {
  return mergeReflections(held, [{ text, seen: vectorOfEdit(held, copiesOf(from, held).seen, device) }]);
}

test("an edit replaces the text it was typed into and raises its device's counter", () => {
  const held = edit(edit(edit([], "phone", "", "a"), "phone", "a", "ab"), "tablet", "ab", "abc");
  expect(held).toEqual([{ text: "abc", seen: { phone: 2, tablet: 1 } }]);
});

test("texts written apart are both kept", () => {
  expect(texts(mergeReflections(edit([], "phone", "", "mine"), edit([], "tablet", "", "yours")))).toEqual([
    "mine",
    "yours",
  ]);
});

test("editing or discarding the other device's text does not erase this device's", () => {
  const both = mergeReflections(edit([], "phone", "", "mine"), edit([], "tablet", "", "yours"));
  expect(texts(edit(both, "phone", "yours", "yours, edited"))).toEqual(["mine", "yours, edited"]);
  expect(texts(edit(both, "phone", "yours", ""))).toEqual(["mine"]);
});

test("a discarded text does not come back from a device that still holds it", () => {
  const tablet = edit([], "tablet", "", "yours");
  expect(texts(mergeReflections(edit(tablet, "phone", "yours", ""), tablet))).toEqual([]);
});

test("the same words written on two devices show once and are replaced together", () => {
  const both = mergeReflections(edit([], "phone", "", "same"), edit([], "tablet", "", "same"));
  expect(texts(both)).toEqual(["same"]);
  expect(texts(edit(both, "phone", "same", "new"))).toEqual(["new"]);
});

test("in any history of edits and exchanges, exactly the texts that nobody typed over survive", () => {
  const step = fc.record({ device: fc.nat(2), choice: fc.nat(5), peer: fc.option(fc.nat(2), { freq: 2 }) });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: "max" }), (steps) => {
      const devices = [[], [], []];
      const survivors = new Set();
      steps.forEach(({ device, choice, peer }, index) => {
        if (peer !== null) return void (devices[device] = mergeReflections(devices[device], devices[peer]));
        const from = texts(devices[device])[choice] ?? "";
        devices[device] = edit(devices[device], `device${device}`, from, `text ${index}`);
        survivors.delete(from);
        survivors.add(`text ${index}`);
      });
      expect(texts(devices.reduce(mergeReflections))).toEqual([...survivors].sort());
    }),
    { numRuns: 1_000 },
  );
});

test("a pasted NUL or broken emoji is mended, and a whole emoji is kept", () => {
  expect(storableText("a\0b\ud83d c 😀")).toBe("a\ufffdb\ufffd c 😀");
});

test("the quick merge keeps exactly what comparing every pair would keep", () => {
  const seen = fc.dictionary(fc.constantFrom("a", "b", "7", "12", "constructor"), fc.integer({ min: 1, max: 3 }));
  const covers = (a, b) => Object.keys(b).every((writer) => Object.hasOwn(a, writer) && a[writer] >= b[writer]);
  fc.assert(
    fc.property(fc.array(seen, { maxLength: 30, size: "max" }), fc.nat(8), (vectors, limit) => {
      const all = vectors.map((vector, index) => ({ text: `text ${index}`, seen: vector }));
      const kept = all.filter((one) => !vectors.some((other) => covers(other, one.seen) && !covers(one.seen, other)));
      expect(texts(latestReflections(all))).toEqual(texts(kept));
      expect(keepsMoreThan(limit, all)).toBe(kept.length > limit);
    }),
    { numRuns: 1_000 },
  );
});

// Compared in pairs, each of these takes minutes.
test("tens of thousands of reflections in one row do not stall the merge", () => {
  const many = (seenOf) => Array.from({ length: 20_000 }, (_, index) => ({ text: "", seen: seenOf(index + 1) }));
  expect(latestReflections(many((count) => ({ phone: count })))).toEqual([{ text: "", seen: { phone: 20_000 } }]);
  expect(latestReflections(many((count) => ({ phone: 1, [`tablet${count}`]: 1 })))).toHaveLength(20_000);
  const rivals = many((count) => ({ phone: count, tablet: 20_001 - count }));
  expect(keepsMoreThan(100, rivals)).toBe(true);
});
