import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { afterReport, scoKeysOf } from "@/domain/learning/scos";
import { attemptAt, completion, upload, verdictsOf } from "../progress/progress.testing";
import { createProgram, enroll, questions, quizLesson } from "../testing";
import { courseLesson, scormZip } from "../testing/courses";
import { completeLessons } from "../testing/learning";
import { outcome, withSchool } from "../testing/suite";

let school;
withSchool("each", (started) => (school = started));

const fetchReport = (id) =>
  school.admin.request("GET", id ? `/admin/programs/${id}/report.csv` : "/admin/report.csv", undefined, {
    "accept-language": "en",
  });
const rowsOf = async (id, delimiter = ",") =>
  parse((await fetchReport(id)).bytes, { bom: true, columns: true, delimiter });
const addTo = ({ id }, text) => school.admin.post(`/admin/programs/${id}/learners`, { text });

test("a row has the best scores, and the day of completion in the school's time zone", async () => {
  const { program, lessons } = await createProgram(school.admin, {
    hours: 1.5,
    lessons: [
      quizLesson({ title: "Test", questions: questions(3) }),
      courseLesson(scormZip("1.2", { "index.html": "<html>" }), { title: "Course" }),
    ],
  });
  const [quiz, course] = lessons;
  await school.admin.patch("/admin/school", { timeZone: "Pacific/Auckland" });
  await addTo(
    program,
    "Email;Name;Organisation\na@example.org;Zofia Żak;Tax, North\nb@example.org\nc@example.org\nd@example.org",
  );
  const [done, trying, left] = [
    await school.signIn("a@example.org"),
    await school.signIn("b@example.org"),
    await school.signIn("d@example.org"),
  ];
  const scos = {
    [scoKeysOf(course)[0]]: afterReport(undefined, {
      "cmi.core.lesson_status": "passed",
      "cmi.core.score.raw": "85.5",
    }),
  };
  expect(verdictsOf(await upload(done, [completion(course, { scos })]))).toEqual(["stored"]);
  await completeLessons(done, [quiz]);
  await upload(trying, [], [attemptAt(quiz, 2), attemptAt(quiz, 0)]);
  await left.delete(`/enrollments/${(await enroll(left, program.id)).id}`);
  await school.db
    .updateTable("enrollments")
    .set({ startedAt: Date.parse("2026-06-30T13:00Z") })
    .execute();
  await school.db
    .updateTable("enrollments")
    .set({ completedAt: Date.parse("2026-12-31T12:00Z") })
    .where("userId", "=", done.id)
    .execute();
  const [{ serial }] = (await done.get("/certificates")).items;

  const { bytes, headers } = await fetchReport(program.id);
  expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(headers.get("content-disposition")).toMatch(/^attachment; filename=".* Test program\.csv"/);
  expect(bytes.toString().split("\r\n")).toEqual([
    "\ufeffName,Email,Organisation,Status,Percent complete,Best score: Test,Best score: Course,Enrollment date,Completion date,Hours,Certificate serial",
    `Zofia Żak,a@example.org,"Tax, North",Completed,100,100,85,2026-07-01,2027-01-01,1.5,${serial}`,
    ",b@example.org,,In progress,0,66,,2026-07-01,,,",
    ",c@example.org,,In progress,0,,,2026-07-01,,,",
    "",
  ]);
  expect((await rowsOf())[0]).toMatchObject({
    Program: program.title,
    "Best scores": "Test: 100 % | Course: 85 %",
    "Certificate serial": serial,
  });

  await school.admin.patch("/admin/school", { language: "fr" });
  expect((await rowsOf(program.id, ";"))[0]).toMatchObject({ Organisation: "Tax, North", Hours: "1,5" });
});

test("a certificate issued by hand counts, and a revoked one earns no hours", async () => {
  const { program } = await createProgram(school.admin);
  const { id } = await enroll(await school.learner(), program.id);
  const certificate = await school.admin.post(`/admin/enrollments/${id}/certificate`);
  expect(await rowsOf(program.id)).toMatchObject([
    { Status: "Completed", Hours: "2", "Certificate serial": certificate.serial },
  ]);
  await school.admin.post(`/admin/certificates/${certificate.id}/revoke`);
  expect(await rowsOf(program.id)).toMatchObject([
    { Status: "Certificate revoked", Hours: "", "Certificate serial": "", "Completion date": "" },
  ]);
});

test("no cell is a formula, whichever separator Excel splits the file by", async () => {
  const { program } = await createProgram(school.admin, { title: "=1+1", lessons: [quizLesson({ title: "@SUM(1)" })] });
  const names = ["=cmd|' /C calc'!A0", "+1+1", "-1+1", "@SUM(1)", "x;=1+1", "x,=1+1", 'x;"=1+1'];
  for (const displayName of names) await enroll(await school.learner({ displayName }), program.id);
  await addTo(program, "Email\tOrganisation\n=1+1@example.org\t=2+2");
  for (const id of [program.id, undefined]) {
    expect(await rowsOf(id)).toHaveLength(names.length + 1);
    expect((await fetchReport(id)).bytes.toString()).not.toMatch(/(^|[,;])"*[=+@-]/m);
  }
});

test("each enrollment is in the school's report once, across batches, and each export is recorded", async () => {
  const [second, first] = [
    await createProgram(school.admin, { title: "B" }),
    await createProgram(school.admin, { title: "A" }),
  ];
  const emails = Array.from({ length: 1_001 }, (_, index) => `p${index}@example.org`);
  await addTo(first.program, emails.join("\n"));
  await addTo(second.program, emails[0]);
  const rows = (await rowsOf()).map(({ Program, Email }) => `${Program} ${Email}`);
  expect(rows.pop()).toBe(`B ${emails[0]}`);
  expect(rows.sort()).toEqual(emails.map((email) => `A ${email}`).sort());

  await fetchReport(second.program.id);
  expect(await outcome(fetchReport("none"))).toMatch(/^404/);
  const audited = await school.db
    .selectFrom("auditEntries")
    .selectAll()
    .where("action", "like", "%Exported")
    .orderBy("place")
    .execute();
  expect(audited).toMatchObject([
    { action: "schoolReportExported", actorId: school.admin.id },
    { action: "reportExported", params: '{"program":"B"}' },
  ]);
});
