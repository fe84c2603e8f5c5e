import { expect, onTestFinished, test, vi } from "vitest";
import { startSchool } from "../server/testing";
import { loadDemoSchool } from ".";
import { office } from "./school";

async function emptySchool() {
  const school = await startSchool();
  onTestFinished(() => school.close());
  return school;
}

async function census({ db }) {
  const count = async (table) => (await db.selectFrom(table).selectAll().execute()).length;
  const published = await db.selectFrom("programs").select("id").where("status", "=", "published").execute();
  const counts = { published: published.length };
  for (const table of ["programs", "modules", "lessons", "assignments", "events", "threads"]) {
    counts[table] = await count(table);
  }
  return counts;
}

const WHOLE = { published: 6, programs: 6, modules: 7, lessons: 13, assignments: 1, events: 1, threads: 4 };

test("the demo loads once, and a learner finds a complete program with dates still to come", async () => {
  const school = await emptySchool();
  expect(await loadDemoSchool(school.server)).toBe(true);
  expect(await loadDemoSchool(school.server)).toBe(false);
  expect(await census(school)).toEqual(WHOLE);

  const learner = await school.learner();
  const [program] = (await learner.get("/programs?format=simulation")).items;
  await learner.post("/enrollments", { programId: program.id });
  const { lessons } = await learner.get(`/programs/${program.id}/package`);
  expect(lessons.map((lesson) => lesson.type)).toEqual(["video", "quiz", "simulation", "caseStudy"]);
  expect(lessons[0].durationSec).toBeCloseTo(65, 0);
  expect(lessons[0].captions).toMatchObject([{ language: "en", mime: "text/vtt" }]);
  expect(lessons[1].questions).toHaveLength(10);
  const files = lessons.flatMap((lesson) => lesson.files);
  expect(files.map((file) => file.mime.split(";")[0])).toEqual(["video/mp4", "text/html", "application/pdf"]);
  expect(files.reduce((sum, file) => sum + file.sizeBytes, 0)).toBeLessThan(5_000_000);

  const agenda = await learner.get("/agenda");
  expect([agenda.assignments.length, agenda.events.length]).toEqual([1, 1]);
  expect((await school.signIn(office.email)).profile.role).toBe("learner");
});

test("a load that is cut off after every single write still ends as one whole school", async () => {
  const school = await emptySchool();
  const { app } = school.server;
  const inject = app.inject.bind(app);
  vi.spyOn(app, "inject").mockImplementation(async (request) => {
    const reply = await inject(request);
    if (request.method === "POST" && !request.url.startsWith("/media")) throw new Error("killed");
    return reply;
  });

  let interruptions = 0;
  while (!(await loadDemoSchool(school.server).then(Boolean, () => false)) && interruptions < 100) interruptions += 1;
  expect(interruptions).toBe(6 + 7 + 13 + 1 + 1 + 4);
  expect(await census(school)).toEqual(WHOLE);
});

test("a school with a program of its own gets no demo", async () => {
  const school = await emptySchool();
  await school.admin.post("/admin/programs", {
    title: "Ours",
    description: "",
    areaIds: [],
    level: "beginner",
    hours: 1,
  });
  expect(await loadDemoSchool(school.server)).toBe(false);
  expect(await census(school)).toMatchObject({ programs: 1, threads: 0 });
});
