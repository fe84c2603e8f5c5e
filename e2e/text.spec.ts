import { caseStudyLesson, createProgram, enroll } from "../server/testing";
import { downloadProgram } from "./steps/journey";
import { lessonPath } from "./steps/lessons";
import { expect, test } from "./support";

const FORMATTED = `## Thresholds

Check the **value**, then read [the rules](https://example.org/rules).
A second line, with <b>tags</b>, [a trap](javascript:alert(1)) and ![a chart](https://example.org/chart.png).

1. Describe the need
2. Ask for offers

| Value | Procedure |
| --: | --- |
| 5,000 | One offer |`;
const PLAIN = "# 1 rule: *never* split_a_contract_\n- 2*3*4 \\* &amp; <b>\n    1) `indented`";

test("a lesson's Markdown is drawn offline, its HTML stays text, and nothing is fetched from elsewhere", async ({
  school,
  device,
}) => {
  const { program, lessons } = await createProgram(school.admin, { lessons: [caseStudyLesson()] });
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { body: FORMATTED });
  const learner = await school.learner();
  await enroll(learner, program.id);
  const elsewhere = [];
  device.context.on("request", (request) => request.url().includes("example.org/") && elsewhere.push(request.url()));
  await downloadProgram(device, learner, program);
  await device.goOffline();
  await device.reopen(lessonPath(lessons[0]));

  const { page } = device;
  await expect(page.getByRole("heading", { name: "Thresholds", level: 2 })).toBeVisible();
  await expect(page.getByRole("listitem").filter({ hasText: "Ask for offers" })).toHaveText("2.Ask for offers");
  await expect(page.getByRole("table").getByRole("cell")).toHaveText(["5,000", "One offer"]);
  await expect(page.getByText("with <b>tags</b>, [a trap](javascript:alert(1)) and a chart.")).toBeVisible();
  await expect(page.getByRole("link")).toHaveText(["the rules", "a chart"]);
  await expect(page.getByRole("link", { name: "the rules" })).toHaveAttribute("href", "https://example.org/rules");
  await expect(page.getByRole("link", { name: "the rules" })).toHaveAttribute("target", "_blank");
  expect(elsewhere).toEqual([]);
});

test("a text from before Markdown keeps every character, until that text is itself edited", async ({
  school,
  device,
}) => {
  const { program, lessons } = await createProgram(school.admin, { lessons: [caseStudyLesson()] });
  const [lessonUrl, programUrl] = [`/admin/lessons/${lessons[0].id}`, `/admin/programs/${program.id}`];
  await school.db.updateTable("lessonVersions").set({ body: PLAIN, markdown: 0 }).execute();
  await school.db.updateTable("programs").set({ description: PLAIN, markdown: 0 }).execute();
  await school.admin.patch(lessonUrl, { title: "Renamed", body: PLAIN });
  await school.admin.patch(programUrl, { title: "Renamed too", description: PLAIN });
  const learner = await school.learner();
  await enroll(learner, program.id);
  await device.signIn(learner.email);

  const paths = [`/program/${program.id}`, lessonPath(lessons[0])];
  for (const path of paths) {
    await device.open(path);
    expect(await device.page.getByText("1 rule").innerText()).toBe(PLAIN);
  }
  await school.admin.patch(lessonUrl, { body: "## New" });
  await school.admin.patch(programUrl, { description: "## New" });
  for (const path of paths) {
    await device.open(path);
    await expect(device.page.getByRole("heading", { name: "New", exact: true })).toBeVisible();
  }
});

test("the addresses in a forum post can be opened, and its other text is left alone", async ({ school, device }) => {
  const learner = await school.learner();
  const body =
    "See (https://example.org/a_(b)), www.example.org. Ask help@example.org for **report.zip**, not file:///x";
  const thread = await learner.post("/forums/general/threads", { title: "Where?", body });
  await device.signIn(learner.email);
  await device.open(`/thread/${thread.id}`);
  await expect(device.page.getByText(body)).toBeVisible();
  expect(await device.page.getByRole("link").evaluateAll((links) => links.map(({ href }) => href))).toEqual([
    "https://example.org/a_(b)",
    "https://www.example.org/",
    "mailto:help@example.org",
  ]);
});
