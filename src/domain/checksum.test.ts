import { expect, test } from "vitest";
import { checksumOf } from "./checksum";

test("a row that a restore set back does not hide an outline that has moved on by as much", () => {
  const stamp = Date.parse("2027-01-06") * 1000;
  expect(checksumOf([stamp + 5_000, stamp])).not.toBe(checksumOf([stamp + 2_000, stamp + 3_000]));
});
