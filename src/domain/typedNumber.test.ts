import { expect, test } from "vitest";
import { parseTypedNumber } from "./typedNumber";

test.each([
  ["1.5", 1.5],
  ["1,5", 1.5],
  [",5", 0.5],
  ["2.", 2],
  [" 12\u00a0", 12],
  ["１．２５", 1.25],
  ["70 %", 70],
])("%j is read as %d", (typed, number) => {
  expect(parseTypedNumber(typed, /%$/)).toBe(number);
});

test.each(["", " ", "%", "1,000", "1:30", "90 min", "1 5", "-1", "1e3", "0x10", "1.2.3"])(
  "%j is not taken for some other number",
  (typed) => {
    expect(parseTypedNumber(typed, /%$/)).toBeNaN();
  },
);
