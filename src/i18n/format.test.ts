import { expect, test } from "vitest";
import { formatBytes, formatDuration, formatPercent } from "./format";

test.each([
  [0, "0 B"],
  [999, "999 B"],
  [1_000, "1 kB"],
  [999_600, "1 MB"],
  [4_240_000, "4.2 MB"],
  [99_960_000, "100 MB"],
  [200_000_000, "200 MB"],
  [20_000_000_000, "20 GB"],
])("%d bytes read as %s, in decimal units and never as 1000 of one", (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test.each([
  [0, "0 s"],
  [59.6, "1 min"],
  [3_590, "1 h"],
  [3_900, "1 h 5 min"],
])("%d seconds read as %s, never as 60 of a unit", (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test("100 % is not shown early", () => {
  expect(formatPercent(99.9)).toBe("99 %");
});
