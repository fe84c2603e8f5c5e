import { readdir, rm, truncate } from "node:fs/promises";
import { basename, join } from "node:path";
import { expect, test } from "vitest";
import { addLesson, caseStudyLesson, createClient, createProgram, enroll } from "../testing";
import { completeLessons } from "../testing/learning";
import { pdfOf, textOf } from "../testing/pdfs";
import { withSchool } from "../testing/suite";
import { issueCertificates } from "./issue";

let school;
withSchool("all", (started) => (school = started), { PUBLIC_URL: "https://school.example" });

const YEAR = () => new Date(school.server.school.now()).getUTCFullYear();
const certificatesOf = async (user) => (await user.get("/certificates")).items;
const issueByHand = (enrollment) => school.admin.post(`/admin/enrollments/${enrollment.id}/certificate`);

async function graduate(course, learner) {
  await enroll(learner, course.program.id);
  await completeLessons(learner, course.lessons);
  return (await certificatesOf(learner)).find(({ programId }) => programId === course.program.id);
}

test("a certificate comes with the last lesson and not before, with the serial YYYY-programId-seq", async () => {
  const { program, lessons } = await createProgram(school.admin, { lessons: [caseStudyLesson(), caseStudyLesson()] });
  for (const seq of [1, 2]) {
    const learner = await school.learner({ displayName: "Ελένη Ψαρρά" });
    await enroll(learner, program.id);
    await completeLessons(learner, [lessons[0]]);
    expect(await certificatesOf(learner)).toEqual([]);
    await completeLessons(learner, lessons);
    await completeLessons(learner, lessons);

    const serial = `${YEAR()}-${program.id}-${seq}`;
    const issued = await certificatesOf(learner);
    expect(issued).toMatchObject([{ userId: learner.id, programId: program.id, serial }]);
    const pdf = await pdfOf(learner, issued[0]);
    expect(pdf.headers.get("content-type")).toBe("application/pdf");
    expect(await textOf(pdf)).toMatch(new RegExp(`Ελένη Ψαρρά.*Test program.*2 hours.*${serial}`, "s"));
  }
});

test("a later name, title or lesson does not change a certificate, even one not yet rendered", async () => {
  const course = await createProgram(school.admin, { title: "Old title" });
  const learner = await school.learner({ displayName: "Old Name" });
  const certificate = await graduate(course, learner);
  await learner.patch("/me", { displayName: "New Name" });
  await school.admin.patch(`/admin/programs/${course.program.id}`, {
    title: "New title",
    hours: 9,
    status: "archived",
  });
  await addLesson(school.admin, course.modules[0].id, caseStudyLesson());

  expect(await certificatesOf(learner)).toEqual([certificate]);
  expect(await textOf(await pdfOf(learner, certificate))).toMatch(/Old Name.*Old title.*2 hours/s);
});

test("racing syncs and manual issues give each learner one certificate and skip no serial", async () => {
  const { program, lessons } = await createProgram(school.admin);
  const other = await school.addInstance();
  const learners = await Promise.all(Array.from({ length: 8 }, () => school.learner()));
  const enrollments = await Promise.all(learners.map((learner) => enroll(learner, program.id)));
  await Promise.all(
    learners.flatMap((learner, index) => [
      completeLessons(learner, lessons),
      completeLessons(createClient(other, learner.token), lessons),
      issueByHand(enrollments[index]),
    ]),
  );
  const serials = (await Promise.all(learners.map(certificatesOf))).flat().map(({ serial }) => serial);
  expect(serials.sort()).toEqual(learners.map((_, index) => `${YEAR()}-${program.id}-${index + 1}`));
});

test("many certificates cost no more statements than one, and go only to the pairs named", async () => {
  const programs = [(await createProgram(school.admin)).program, (await createProgram(school.admin)).program];
  const learners = await Promise.all(Array.from({ length: 4 }, () => school.learner()));
  const pairs = learners.flatMap((learner) =>
    programs.map(({ id }) => ({ learner, userId: learner.id, programId: id })),
  );
  for (const { learner, programId } of pairs) await enroll(learner, programId);
  const cost = async (recipients) => {
    const issue = () => school.db.transaction().execute((trx) => issueCertificates(trx, recipients, Date.now()));
    return (await school.statementsOf(issue)).filter((sql) => sql.includes("certificate")).length;
  };
  expect([await cost(pairs.slice(0, 1)), await cost(pairs.slice(0, -1))]).toEqual([4, 4]);
  expect((await Promise.all(learners.map(certificatesOf))).map((own) => own.length)).toEqual([2, 2, 2, 1]);
});

test("a transaction that fails takes its certificate and its serial with it", async () => {
  const course = await createProgram(school.admin);
  const learner = await school.learner();
  const enrollment = await enroll(learner, course.program.id);
  const failing = school.db.transaction().execute(async (trx) => {
    await issueCertificates(trx, [enrollment], Date.now());
    throw new Error("later failure");
  });
  await expect(failing).rejects.toThrow("later failure");
  expect(await certificatesOf(learner)).toEqual([]);
  expect((await issueByHand(enrollment)).serial).toMatch(/-1$/);
});

test("the sequence starts again with the year in the school's time zone", async () => {
  await school.admin.patch("/admin/school", { timeZone: "Asia/Tokyo" });
  const { program } = await createProgram(school.admin);
  const year = new Date().getUTCFullYear() + 1;
  const serials = [];
  for (const moment of [Date.UTC(year, 0, 1, -9) - 1, Date.UTC(year, 0, 1, -9)]) {
    const learner = await school.learner();
    await issueCertificates(school.db, [await enroll(learner, program.id)], moment);
    serials.push((await certificatesOf(learner))[0].serial);
  }
  expect(serials).toEqual([`${year - 1}-${program.id}-1`, `${year}-${program.id}-1`]);
});

test("a manual certificate leaves progress alone, and completing later adds no second one", async () => {
  const course = await createProgram(school.admin);
  const learner = await school.learner();
  const enrollment = await enroll(learner, course.program.id);
  const before = await learner.get("/progress");
  const certificate = await issueByHand(enrollment);
  expect(await learner.get("/progress")).toEqual(before);
  expect(await issueByHand(enrollment)).toEqual(certificate);
  await completeLessons(learner, course.lessons);
  expect(await certificatesOf(learner)).toEqual([certificate]);
});

test("no manual certificate goes to a learner who has left, or to an unknown enrollment", async () => {
  const learner = await school.learner();
  const enrollment = await enroll(learner, (await createProgram(school.admin)).program.id);
  await learner.delete(`/enrollments/${enrollment.id}`);
  await expect(issueByHand(enrollment)).rejects.toThrow(/409.*not_enrolled/);
  await expect(issueByHand({ id: "unknown" })).rejects.toThrow(/404/);
});

test("a learner who has no name yet still gets a certificate, under the e-mail address", async () => {
  const learner = await school.signIn("nameless@example.org");
  const certificate = await graduate(await createProgram(school.admin), learner);
  expect(await textOf(await pdfOf(learner, certificate))).toContain("nameless@example.org");
});

test("the PDF is never missing: not on two instances at once, nor after its file is lost or cut short", async () => {
  const learner = await school.learner();
  const certificate = await graduate(await createProgram(school.admin), learner);
  const elsewhere = createClient(await school.addInstance(), learner.token);
  const [first, ...others] = await Promise.all(
    [learner, elsewhere, learner, elsewhere].map((at) => pdfOf(at, certificate)),
  );
  expect(await textOf(first)).toContain(certificate.serial);

  const folder = join(school.server.school.mediaDir, "certificates", learner.id);
  expect(await readdir(folder)).toEqual([basename(certificate.pdfPath)]);
  await truncate(join(folder, basename(certificate.pdfPath)), 4096);
  others.push(await pdfOf(learner, certificate));
  await rm(folder, { recursive: true });
  others.push(await pdfOf(school.admin, certificate));
  for (const { bytes } of others) expect(bytes.equals(first.bytes)).toBe(true);

  const range = await pdfOf(elsewhere, certificate, { range: "bytes=100-199" });
  expect([range.status, range.bytes]).toEqual([206, first.bytes.subarray(100, 200)]);
});

test("paging loses and repeats no certificate, also among those of one moment", async () => {
  const learner = await school.learner();
  const enrollments = [];
  for (let count = 0; count < 3; count += 1) {
    enrollments.push(await enroll(learner, (await createProgram(school.admin)).program.id));
  }
  await issueCertificates(school.db, enrollments, Date.now());
  const first = await learner.get("/certificates?limit=2");
  const second = await learner.get(`/certificates?limit=2&cursor=${first.next}`);
  expect([first.items.length, second.items.length, second.next]).toEqual([2, 1, null]);
  expect([...first.items, ...second.items]).toEqual(await certificatesOf(learner));
});
