import { expect, test } from "vitest";
import { caseStudyLesson, createProgram } from "../testing";
import { withSchool } from "../testing/suite";

let learner;
withSchool("all", async (school) => {
  learner = await school.learner();
  for (const plan of [
    { title: "Public budget", description: "Read a ministry's plan and the policy behind it." },
    { title: "E-government", description: "Build a service for the public, and tax forms." },
    { title: "Buying well", description: "A guide to procurement and the tender." },
    { title: "Gender equality", description: "Write a plan for the team." },
    { title: "Privacy", description: "Report a breach in time." },
    { title: "Gifts", description: "When to say no.", areaIds: ["integrity"] },
  ]) {
    const lessons = [caseStudyLesson({ attachments: {} })];
    await createProgram(school.admin, { areaIds: ["budgeting"], outcomes: [], lessons, ...plan });
    school.advance(1_000);
  }
});

const titles = async (query) =>
  (await learner.get(`/programs?${new URLSearchParams(query)}`)).items.map(({ title }) => title);

test.each([
  ["Integrity", "Gifts"],
  ["policies", "Public budget"],
  ["taxes", "E-government"],
  ["egovernment", "E-government"],
  ["e-government", "E-government"],
  ["procurment", "Buying well"],
  ["porcurement", "Buying well"],
  ["guide procuremennt", "Buying well"],
  ["tender", "Buying well"],
])("%j finds %s and nothing else", async (q, title) => {
  expect(await titles({ q })).toEqual([title]);
});

test("a plural finds the title with its singular first", async () => {
  expect((await titles({ q: "budgets" }))[0]).toBe("Public budget");
});

test.each(["Handle a data breach", "Deal with the breach and its costs for a week"])(
  "the goal %j does not match everything through its small words",
  async (q) => expect(await titles({ q, match: "any" })).toEqual(["Privacy"]),
);

test.each(["fender", "gilt"])("%j is too far from any word to count as mistyped", async (q) => {
  expect(await titles({ q })).toEqual([]);
});
