import { expect, test } from "vitest";
import { outcome, withSchool } from "../testing/suite";

let school;
withSchool("all", (started) => (school = started));

test("PATCH /me gives nobody a role, a flag or another address", async () => {
  const learner = await school.learner();
  const profile = await learner.patch("/me", { role: "admin", isModerator: true, email: "other@example.org", id: "x" });
  expect(profile).toEqual(learner.profile);
});

test("a change leaves the other fields and the other toggles alone", async () => {
  const learner = await school.learner({ goals: ["Run a tender"], level: "advanced" });
  await learner.patch("/me", { notificationPrefs: { events: false } });
  await learner.patch("/me", {
    notificationPrefs: { replies: false },
    areaIds: ["integrity", "budgeting", "integrity"],
  });
  expect(await learner.get("/me")).toEqual({
    ...learner.profile,
    areaIds: ["integrity", "budgeting"],
    notificationPrefs: { newPrograms: true, deadlines: true, events: false, replies: false },
  });
});

test("five goals of 120 characters fit, also when the characters are emoji", async () => {
  const goals = Array(5).fill("🎯".repeat(120));
  expect((await school.learner({ goals })).profile.goals).toEqual(goals);
});

test.each([
  [{ goals: Array(6).fill("Learn") }, "goals"],
  [{ goals: ["x".repeat(121)] }, "goals.0: Use at most 120"],
  [{ displayName: "   " }, "displayName: This is required"],
  [{ displayName: "A\0B" }, "displayName: Holds a character"],
  [{ level: "expert" }, "level"],
  [{ areaIds: ["astrology"], level: "advanced" }, "areaIds: There is no area with the id astrology"],
])("%j is refused by name and changes nothing", async (change, message) => {
  const learner = await school.learner();
  expect(await outcome(learner.request("PATCH", "/me", change))).toContain(`400 invalid_input: ${message}`);
  expect(await learner.get("/me")).toEqual(learner.profile);
});

test("an unchanged profile costs a 304, and a new role is not one", async () => {
  const learner = await school.learner();
  const held = { "if-none-match": (await learner.request("GET", "/me")).headers.get("etag") };
  expect((await learner.request("GET", "/me", undefined, held)).status).toBe(304);
  await school.admin.patch(`/admin/users/${learner.id}`, { role: "admin" });
  expect((await learner.request("GET", "/me", undefined, held)).body.role).toBe("admin");
});
