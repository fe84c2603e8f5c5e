import { expect, test } from "vitest";
import { foldText } from "@/domain/search/words";
import { caseStudyLesson, createClient, createProgram, quizLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";

let school, learner;
withSchool("all", async (started) => {
  school = started;
  learner = await school.learner();
  const reading = caseStudyLesson({ attachments: {} });
  for (const plan of [
    { title: "Marchés publics", description: "Run a tender from notice to award.", level: "advanced" },
    { title: "Δημόσιες συμβάσεις", areaIds: ["procurement", "integrity"], lessons: [reading, quizLesson()] },
    { title: "Учёт расходов", areaIds: ["budgeting"], outcomes: ["Close the year's accounts"] },
    { title: "政府采购入门", lessons: [quizLesson()] },
    { title: "Straßenvergabe", description: "Roads and their history." },
    { title: "Tender law", description: "What 100% of buyers must know of the EU." },
    { title: "Draft on tenders", status: "draft" },
    { title: "Archived on tenders", status: "archived" },
  ]) {
    await createProgram(school.admin, plan);
    school.advance(1_000);
  }
});

const titles = async (query, client = learner) =>
  (await client.get(`/programs?${new URLSearchParams(query)}`)).items.map(({ title }) => title);

test.each([
  ["MARCHES", "Marchés publics"],
  ["marche\u0301s", "Marchés publics"],
  ["ΔΗΜΟΣΙΕΣ", "Δημόσιες συμβάσεις"],
  ["ΔΗΜΟΣ", "Δημόσιες συμβάσεις"],
  ["учет", "Учёт расходов"],
  ["采购", "政府采购入门"],
  ["STRASSEN", "Straßenvergabe"],
  ["vergabe", "Straßenvergabe"],
  ["  award   run ", "Marchés publics"],
  ["year’s accounts", "Учёт расходов"],
  ["100%", "Tender law"],
])("%j finds %s", async (q, title) => {
  expect(await titles({ q })).toEqual([title]);
});

test.each([
  ["İHALE", "ihale"],
  ["KAMU ALIMI", "kamu alımı"],
  ["ŁÓDŹ", "lodz"],
  ["Đấu thầu", "dau thau"],
  ["إِدَارَة", "ادارة"],
  ["מִכְרָז", "מכרז"],
  ["ＥＵ", "eu"],
  ["Haus\u00adhalt", "haushalt"],
])("%s and %s are the same to a search", (written, typed) => {
  expect(foldText(written)).toBe(foldText(typed));
});

test.each(["%", "_", "' or 1=1 --", "\0", "tender astrology"])("%j is text that no program has", async (q) => {
  expect(await titles({ q })).toEqual([]);
});

test("drafts and archived programs are in nobody's catalog, and a title outranks a description", async () => {
  for (const client of [learner, school.admin])
    expect(await titles({ q: "tender" }, client)).toEqual(["Tender law", "Marchés publics"]);
});

test("a goal finds programs with any of its words, and its short words do not match inside others", async () => {
  expect(await titles({ q: "Close accounts or EU tender", match: "any" })).toEqual([
    "Tender law",
    "Учёт расходов",
    "Marchés publics",
  ]);
});

test("filters combine, and a format means having a lesson of that type", async () => {
  expect(await titles({ format: "quiz" })).toEqual(["政府采购入门", "Δημόσιες συμβάσεις"]);
  expect(await titles({ format: "quiz", area: "integrity", level: "", q: "" })).toEqual(["Δημόσιες συμβάσεις"]);
  expect(await titles({ level: "advanced" })).toEqual(["Marchés publics"]);
  expect(await outcome(learner.request("GET", "/programs?level=expert"))).toMatch(/^400 invalid_input: level/);
});

test.each([{}, { q: "program tender", match: "any" }])(
  "pages of %j neither skip nor repeat a program",
  async (query) => {
    const seen = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await learner.get(`/programs?${new URLSearchParams({ ...query, limit: 2, cursor })}`);
      seen.push(...page.items.map(({ title }) => title));
      cursor = page.next;
    }
    expect(seen.length).toBeGreaterThan(4);
    expect(seen).toEqual(await titles(query));
    expect(await outcome(learner.request("GET", "/programs?cursor=nonsense"))).toMatch(/^400 invalid_input: cursor/);
  },
);

test("another instance shows a publication, a new title, a lost format and a withdrawal at once", async () => {
  const elsewhere = createClient(await school.addInstance(), learner.token);
  const lessons = [quizLesson(), caseStudyLesson({ attachments: {} })];
  const saved = await createProgram(school.admin, { title: "Zoning", status: "draft", lessons });
  const change = (body) => school.admin.patch(`/admin/programs/${saved.program.id}`, body);
  const found = (format = "") => titles({ q: "zoning", format }, elsewhere);
  expect(await found()).toEqual([]);
  await change({ status: "published" });
  expect(await found()).toEqual(["Zoning"]);
  await change({ title: "Zoning law" });
  expect(await found("quiz")).toEqual(["Zoning law"]);
  await school.admin.delete(`/admin/lessons/${saved.lessons[0].id}`);
  expect(await found("quiz")).toEqual([]);
  await change({ status: "archived" });
  expect(await found()).toEqual([]);
});
