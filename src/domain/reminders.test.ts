import { expect, test } from "vitest";
import { HOUR_MS, openReminderHours, planReminders } from "./reminders";

const NOW = Date.parse("2027-03-01T09:00:00Z");
const inHours = (hours) => new Date(NOW + hours * HOUR_MS).toISOString();
const deadline = (id, hours) => ({ id, programId: "p", programTitle: "Program", title: id, dueAt: inHours(hours) });
const event = (id, hours) => ({ id, title: id, areaIds: [], startsAt: inHours(hours) });
const on = { deadlines: true, events: true };

test.each([
  ["deadlines", 48 * HOUR_MS + 1, undefined],
  ["deadlines", 48 * HOUR_MS, 48],
  ["deadlines", 24 * HOUR_MS + 1, 48],
  ["deadlines", 24 * HOUR_MS, 24],
  ["deadlines", 1, 24],
  ["deadlines", 0, undefined],
  ["events", 24 * HOUR_MS + 1, undefined],
  ["events", 24 * HOUR_MS, 24],
])("%s %d ms ahead are in the window of %s hours", (category, ahead, hours) => {
  expect(openReminderHours(category, NOW + ahead, NOW)).toBe(hours);
});

test("the device is reminded 48 h and 24 h before a deadline and 24 h before an event, never in the past", () => {
  const agenda = { assignments: [deadline("far", 100), deadline("near", 47)], events: [event("talk", 30)] };
  expect(planReminders(agenda, on, NOW).map(({ id, fireAt }) => [id, (fireAt - NOW) / HOUR_MS])).toEqual([
    ["talk-24", 6],
    ["near-24", 23],
    ["far-48", 52],
    ["far-24", 76],
  ]);
});

test("a category that is off schedules nothing", () => {
  const agenda = { assignments: [deadline("essay", 100)], events: [event("talk", 30)] };
  expect(planReminders(agenda, { ...on, deadlines: false }, NOW).map(({ id }) => id)).toEqual(["talk-24"]);
});

test("of more reminders than iOS keeps, the soonest 64 are scheduled", () => {
  const events = Array.from({ length: 100 }, (_, index) => event(`e${index}`, 200 - index));
  const planned = planReminders({ assignments: [], events }, on, NOW);
  expect(planned).toHaveLength(64);
  expect([planned[0].id, planned[63].id]).toEqual(["e99-24", "e36-24"]);
});
