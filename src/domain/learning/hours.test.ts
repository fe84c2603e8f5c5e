import { expect, test } from "vitest";
import { hoursThisYear } from "./hours";

const NOW = Date.parse("2027-06-01T12:00:00Z");

test("the year turns at the school's midnight, not at Greenwich's", () => {
  const completions = [
    { completedAt: "2026-12-31T23:30:00Z", hours: 2 },
    { completedAt: "2027-01-01T03:00:00Z", hours: 5 },
  ];
  const zones = ["Europe/Warsaw", "UTC", "America/Bogota"];
  expect(zones.map((zone) => hoursThisYear(completions, NOW, zone))).toEqual([7, 5, 0]);
});

test("fractions of hours add up without a tail of digits", () => {
  const completions = [0.1, 0.2].map((hours) => ({ completedAt: "2027-02-01T00:00:00Z", hours }));
  expect(hoursThisYear(completions, NOW, "UTC")).toBe(0.3);
});
