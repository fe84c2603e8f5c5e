import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { contentIdOf } from "@/domain/contentId";
import { addLesson, caseStudyLesson, createProgram, enroll, quizLesson, videoLesson } from "../testing";
import { courseLesson, zipOf } from "../testing/courses";
import { completeLessons } from "../testing/learning";
import { outcome, withSchool } from "../testing/suite";

let school, admin;
withSchool("all", (started) => ({ admin } = school = started));

const read = (id) => admin.get(`/admin/programs/${id}`);
const storedFiles = () => readdir(join(school.env.DATA_DIR, "media"), { recursive: true });

async function twoModules(lessons = [quizLesson(), caseStudyLesson()]) {
  const { program } = await createProgram(admin, { lessons, outcomes: ["Award fairly"] });
  const second = await admin.post(`/admin/programs/${program.id}/modules`, { title: "Second module" });
  await addLesson(admin, second.id, quizLesson({ title: "Final quiz" }));
  return read(program.id);
}

describe("duplicating a program", () => {
  test("gives a draft of its present lessons that stores no file again, and lives apart from it", async () => {
    const captioned = videoLesson({ captionTexts: { en: "WEBVTT\n\n00:00.000 --> 00:02.000\nHello\n" } });
    const course = courseLesson(zipOf({ "index.html": "<p>Hello", "a.js": "1" }));
    const first = await twoModules([captioned, course, caseStudyLesson(), quizLesson({ title: "Dropped" })]);
    const { id } = first.program;
    await admin.delete(`/admin/lessons/${first.lessons[3].id}`);
    await admin.patch(`/admin/lessons/${first.lessons[2].id}`, { title: "Edited" });
    await admin.post(`/admin/programs/${id}/assignments`, { title: "Essay", dueAt: "2030-01-01T00:00:00Z" });
    const [source, filesBefore] = [await read(id), await storedFiles()];

    const made = await admin.post(`/admin/programs/${id}/copy`);
    const copy = await read(made.id);
    expect(copy.program).toEqual(made);
    expect(made).toMatchObject({
      status: "draft",
      publishedAt: null,
      title: "Test program",
      outcomes: ["Award fairly"],
    });
    expect(copy.modules.map(({ title }) => title)).toEqual(["First module", "Second module"]);
    expect(copy.lessons.map(contentIdOf)).toEqual(source.lessons.map(contentIdOf));
    expect(copy.assignments).toEqual([]);
    for (const old of [id, ...[...source.modules, ...source.lessons].map((part) => part.id)])
      expect(JSON.stringify(copy)).not.toContain(old);
    expect(await storedFiles()).toEqual(filesBefore);

    await admin.patch(`/admin/lessons/${copy.lessons[2].id}`, { title: "Next year" });
    expect(await read(id)).toEqual(source);
    for (const lesson of source.lessons.slice(0, 3)) await admin.delete(`/admin/lessons/${lesson.id}`);
    await admin.patch(`/admin/programs/${made.id}`, { status: "published" });
    const learner = await school.learner();
    await enroll(learner, made.id);
    for (const { path } of copy.lessons.flatMap(({ files, captions = [] }) => [...files, ...captions]))
      expect((await learner.request("GET", `/media/${path}`)).status).toBe(200);
  });

  test.each([0, 1])("shows its texts as Markdown only if the original does (%i)", async (markdown) => {
    const { program, lessons } = await createProgram(admin);
    await school.db.updateTable("programs").set({ markdown }).where("id", "=", program.id).execute();
    await school.db.updateTable("lessonVersions").set({ markdown }).where("lessonId", "=", lessons[0].id).execute();
    const copy = await read((await admin.post(`/admin/programs/${program.id}/copy`)).id);
    expect([copy.program.markdown, copy.lessons[0].markdown]).toEqual(Array(2).fill(markdown ? true : undefined));
  });

  test("makes one copy however often a try is repeated", async () => {
    const { program } = await twoModules();
    const body = { editId: randomUUID(), title: "Edition of 2031" };
    const copies = await Promise.all([1, 2, 3].map(() => admin.post(`/admin/programs/${program.id}/copy`, body)));
    expect(copies).toEqual(Array(3).fill((await admin.get("/admin/programs?q=edition")).items.at(-1)));
    expect(await outcome(admin.request("POST", "/admin/programs/nothing/copy"))).toMatch(/^404/);
  });
});

describe("moving a lesson to another module", () => {
  test("keeps its version and its progress, also when the move is repeated and its old module is deleted", async () => {
    const { program, modules, lessons } = await twoModules();
    const [quiz, caseStudy, finalQuiz] = lessons;
    const learner = await school.learner();
    await enroll(learner, program.id);
    await completeLessons(learner, [caseStudy]);
    const before = await learner.get("/progress");
    const { headers } = await learner.request("GET", `/programs/${program.id}/package`);

    const move = () => admin.patch(`/admin/lessons/${caseStudy.id}`, { moduleId: modules[1].id });
    expect([await move(), await move()]).toEqual(Array(2).fill({ ...caseStudy, moduleId: modules[1].id }));
    const { body } = await learner.request("GET", `/programs/${program.id}/package`, undefined, {
      "if-none-match": headers.get("etag"),
    });
    expect(body.modules.map(({ lessonOrder }) => lessonOrder)).toEqual([[quiz.id], [finalQuiz.id, caseStudy.id]]);

    await admin.delete(`/admin/modules/${modules[0].id}`);
    expect((await read(program.id)).lessons.map(({ id }) => id)).toEqual([finalQuiz.id, caseStudy.id]);
    expect(before.progress).toHaveLength(1);
    expect((await learner.get("/progress")).progress).toEqual(before.progress);
  });

  test("is refused for a deleted module and for another program's, and then changes nothing", async () => {
    const [{ program, modules, lessons }, other] = [await twoModules(), await twoModules()];
    await admin.delete(`/admin/modules/${modules[1].id}`);
    const before = await read(program.id);
    const move = (moduleId) => admin.request("PATCH", `/admin/lessons/${lessons[0].id}`, { moduleId, title: "New" });
    expect(await outcome(move(modules[1].id))).toMatch(/^404/);
    expect(await outcome(move(other.modules[0].id))).toMatch(/^400 .*its own program/);
    expect(await read(program.id)).toEqual(before);
  });
});
