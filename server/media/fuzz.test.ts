import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { ApiError } from "../http/errors";
import { fixture, pdfBytes, SIMULATION_HTML } from "../testing/files";
import { photoBytes, PLACE } from "../testing/photos";
import { inspect, stripMetadata } from "./tasks";

const folder = mkdtempSync(join(tmpdir(), "pal-fuzz-"));
afterAll(() => rmSync(folder, { recursive: true }));

const SAMPLES = [
  ...readdirSync("server/testing/fixtures").sort().map(fixture),
  ...(await Promise.all(["jpeg", "png", "webp"].map(photoBytes))),
  ...[pdfBytes(), SIMULATION_HTML, `name;place\r\nAna;${PLACE}`].map((text) => Buffer.from(text)),
];

/** Sizes and counts are what a reader trips over, so most edits write an extreme number. */
const edit = fc.tuple(
  fc.noBias(fc.nat()),
  fc.oneof(
    fc.constantFrom("00000000", "00000001", "00000008", "7fffffff", "ffffffff").map((hex) => Buffer.from(hex, "hex")),
    fc.uint8Array({ maxLength: 8 }),
  ),
);
const damaged = fc
  .tuple(fc.noBias(fc.nat(SAMPLES.length - 1)), fc.array(edit, { maxLength: 8 }), fc.option(fc.nat(), { freq: 2 }))
  .map(([sample, edits, cut]) => {
    const bytes = Buffer.from(SAMPLES[sample]);
    for (const [at, written] of edits) Buffer.from(written).copy(bytes, at % bytes.length);
    return cut === null ? bytes : bytes.subarray(0, cut % bytes.length);
  });

test("every upload ends in a result or a clear refusal", async () => {
  const [file, cleaned] = [join(folder, "upload"), join(folder, "cleaned")];
  const seen = new Set();
  const upload = fc.oneof({ weight: 9, arbitrary: damaged }, { weight: 1, arbitrary: fc.uint8Array() });
  const destination = fc.constantFrom("lesson", "lesson", "lesson", "forum", "video", "simulation", "attachment");
  const property = fc.asyncProperty(upload, destination, async (bytes, to) => {
    writeFileSync(file, bytes);
    rmSync(cleaned, { force: true });
    try {
      const { kind, mime, durationSec } = await inspect(file, "upload", to);
      if (kind === "image") await stripMetadata(file, cleaned, mime);
      expect(durationSec > 0 && Number.isFinite(durationSec)).toBe(kind === "video");
      seen.add(kind);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      expect([400, 413, 415]).toContain(error.status);
      expect(error.message).not.toContain("undefined");
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: Number(process.env.FUZZ_RUNS ?? 1_000) });
  expect([...seen].sort()).toEqual(["course", "document", "image", "pdf", "simulation", "video"]);
});
