import { expect, test } from "vitest";
import { playedBetween } from "./playedBetween";

const at = (sec, positionSec, more = {}) => ({ atMs: sec * 1000, positionSec, rate: 1, playing: true, ...more });
const paused = { playing: false };

test.each([
  ["an ordinary update", at(0, 10), at(0.5, 10.5)],
  ["an update that comes a minute late", at(0, 10), at(60, 70)],
  ["double speed", at(0, 10, { rate: 2 }), at(5, 20, { rate: 2 })],
  ["a change of speed between two updates", at(0, 10), at(4, 16, { rate: 2 })],
  ["the stretch before a pause", at(0, 10), at(3, 13, paused)],
  ["the moment before the player reports that it plays", at(0, 10, paused), at(90, 10.1)],
])("played time is not lost to %s", (_, before, after) => {
  expect(playedBetween(before, after)).toBe(true);
});

test.each([
  ["a seek while playing", at(0, 10), at(0.5, 15.5)],
  ["a seek between two late updates", at(0, 10), at(20, 45)],
  ["a rewind", at(0, 10), at(0.5, 2)],
  ["dragging slowly while paused", at(0, 10, paused), at(0.5, 10.2, paused)],
  ["a seek after a long pause", at(0, 10, paused), at(600, 300)],
])("%s earns nothing", (_, before, after) => {
  expect(playedBetween(before, after)).toBe(false);
});
