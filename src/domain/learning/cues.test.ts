import { expect, test } from "vitest";
import { captionAt, closestTrack, withDirection } from "./cues";

const cue = (startSec, endSec, text) => ({ startSec, endSec, text });
const texts = (...lines) => withDirection(lines.map((text) => cue(0, 1, text))).map(({ text }) => text);

test.each([
  [0.5, ""],
  [1, "[music]"],
  [1.9995, "[music]\nHello"],
  [3, "[music]"],
  [5, "[music]\nWelcome"],
  [9, ""],
])("overlapping cues neither hide each other nor outstay their end, at %s s", (sec, shown) => {
  expect(captionAt([cue(1, 9, "[music]"), cue(2, 3, "Hello"), cue(4, 6, "Welcome")], sec)).toBe(shown);
});

test("an Arabic line that begins with a Latin name keeps its direction, and English that quotes Arabic keeps its own", () => {
  expect(texts("مرحبا", "OECD هي منظمة.\nنعم", "OK.")).toEqual(["مرحبا", "\u200fOECD هي منظمة.\nنعم", "OK."]);
  expect(texts("Hello", "We say مرحبا.")).toEqual(["Hello", "We say مرحبا."]);
});

test("a remembered language that a lesson lacks does not leave her without captions", () => {
  const tracks = ["en", "pt-PT", "pt-BR"].map((language) => ({ language }));
  const chosen = ["pt-BR", "pt", "de"].map((wanted) => closestTrack(tracks, wanted).language);
  expect(chosen).toEqual(["pt-BR", "pt-PT", "en"]);
});
