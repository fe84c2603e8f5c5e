import fc from "fast-check";
import { expect, test } from "vitest";
import { createPeopleIndex } from "./peopleIndex";

const text = (maxLength) => fc.string({ unit: fc.constantFrom(..."abcdefgя"), minLength: 1, maxLength });
const person = fc.record({ id: fc.nat(500).map(String), local: text(6), displayName: text(12) });

test("after any renames and splits, pages hold exactly what a plain scan finds", () => {
  fc.assert(
    fc.property(
      fc.array(person, { minLength: 600, maxLength: 900 }),
      fc.array(text(4), { minLength: 1, maxLength: 2 }),
      (writes, words) => {
        const index = createPeopleIndex();
        const people = new Map();
        for (const { id, local, displayName } of writes) {
          people.set(id, { id, email: `${local}@${id}`, displayName });
          index.put(people.get(id));
        }
        const found = [];
        for (let page; (page = index.find({ words, after: found.at(-1) ?? "" }, 7)).length > 0;) {
          found.push(...page.map(({ email }) => email));
        }
        const scanned = [...people.values()].filter(({ email, displayName }) =>
          words.every((word) => email.includes(word) || displayName.includes(word)),
        );
        expect(found).toEqual(scanned.map(({ email }) => email).sort());
      },
    ),
    { numRuns: 30 },
  );
});
