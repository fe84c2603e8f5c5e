import { cp, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "vitest";
import { startServer } from "../main";
import { readSettings } from "../settings";
import { createClient, createProgram, enroll } from "../testing";
import { completeLessons } from "../testing/learning";
import { pdfOf, textOf } from "../testing/pdfs";
import { photoBytes } from "../testing/photos";
import { outcome, withSchool } from "../testing/suite";

let school, admin, learner, course, certificate;
const current = async () => (await learner.get("/certificates")).items[0];
const amend = (step) => admin.post(`/admin/certificates/${certificate.id}/${step}`);
const setSchool = (change) => admin.patch("/admin/school", change);
const audit = async () =>
  (await school.db.selectFrom("auditEntries").selectAll().orderBy("place").execute())
    .filter(({ action }) => action.startsWith("certificate"))
    .map(({ action, actorId, subjectId }) => [action, actorId, subjectId]);

async function page(address = certificate.verifyUrl, headers = {}) {
  const response = await fetch(address, { headers });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

withSchool("each", async (started) => {
  ({ admin } = school = started);
  learner = await school.learner({ displayName: "Mispelt Name" });
  course = await createProgram(admin, { title: "Tenders" });
  await enroll(learner, course.program.id);
  await completeLessons(learner, course.lessons);
  certificate = await current();
});

test("a serial and an address are short, and the address gives away nothing that is known elsewhere", () => {
  expect(certificate.serial).toMatch(/^\d{4}-[2-9B-Z]{8}-1$/);
  expect(certificate.verifyUrl).toMatch(new RegExp(`^${school.server.school.publicUrl}/verify/[2-9B-Z]{16}$`));
});

test("the date is the day she finished in the school's zone, not the day of the sync, alike in all three places", async () => {
  const { program, lessons } = await createProgram(admin);
  await enroll(learner, program.id);
  const year = new Date().getUTCFullYear() + 1;
  const finishedAt = `${year}-03-01T23:30:00Z`;
  await school.db
    .updateTable("sessions")
    .set({ expiresAt: Date.UTC(year + 1) })
    .execute();
  school.advance(Date.parse(finishedAt) - Date.now() + 5 * 86_400_000);
  const work = { lessonId: lessons[0].id, state: "completed", positionSec: 0, timeSpentSec: 1 };
  await learner.put("/progress", { progress: [{ ...work, updatedAt: finishedAt, completedAt: finishedAt }] });

  for (const [timeZone, day] of [
    ["Europe/Warsaw", 2],
    ["America/Lima", 1],
  ]) {
    await setSchool({ timeZone });
    const shown = await current();
    expect(shown.completedOn).toBe(`${year}-03-0${day}`);
    expect(await textOf(await pdfOf(learner, shown))).toContain(`Completed ${day} March ${year}`);
    expect((await page(shown.verifyUrl)).html).toContain(`>${day} March ${year}<`);
  }
});

test("the public page confirms a certificate, also from an address typed off paper, and no other", async () => {
  const { status, html, headers } = await page();
  expect([status, headers.get("x-robots-tag")]).toEqual([200, "noindex"]);
  expect(html).toMatch(new RegExp(`is valid.*Mispelt Name.*Tenders.*${certificate.serial}`, "s"));
  expect(html).not.toMatch(/revoked|@example/i);
  expect((await page(certificate.verifyUrl.toLowerCase().replace(/(.{4})$/, "-$1."))).html).toBe(html);

  for (const code of [certificate.id, certificate.serial, "%25", "%00", "-"]) {
    const wrong = await page(`${school.url}/verify/${code}`);
    expect([wrong.status, wrong.html.includes("Mispelt")], code).toEqual([404, false]);
  }
  await learner.delete("/me");
  expect((await page()).status).toBe(404);
});

test("markup in a name, a title or the school's words stays text on the public page", async () => {
  const markup = `</title><img src=x> "&amp;" {{school}}`;
  await learner.patch("/me", { displayName: markup });
  await admin.patch(`/admin/programs/${course.program.id}`, { title: markup });
  await setSchool({ name: markup, contact: markup });
  await amend("reissue");
  const { html } = await page();
  expect(html).not.toContain("<img");
  expect(html.split("&lt;/title&gt;&lt;img src=x&gt; &quot;&amp;amp;&quot; {{school}}")).toHaveLength(6);
});

test("a reissue takes the current name under a new path, and leaves the old path's bytes alone", async () => {
  const before = await pdfOf(learner, certificate);
  await learner.patch("/me", { displayName: "Right Name" });
  const [reissued, repeated] = await Promise.all([amend("reissue"), amend("reissue")]);

  expect(reissued).toEqual({ ...certificate, learnerName: "Right Name", pdfPath: reissued.pdfPath });
  expect([repeated, await current()]).toEqual([reissued, reissued]);
  expect(await textOf(await pdfOf(learner, reissued))).toContain("Right Name");
  expect((await pdfOf(learner, certificate)).bytes.equals(before.bytes)).toBe(true);
  expect((await page()).html).toContain("Right Name");
  expect(await audit()).toEqual([["certificateReissued", admin.id, learner.id]]);

  await rm(join(school.server.school.mediaDir, "certificates"), { recursive: true });
  expect(await outcome(pdfOf(learner, certificate))).toMatch(/^404 not_found: This certificate has changed/);
});

test("a revoked certificate says so everywhere, has no clean PDF left, and stays so until it is reissued", async () => {
  await pdfOf(learner, certificate);
  const revoked = await amend("revoke");
  school.advance(60_000);
  await completeLessons(learner, course.lessons);
  expect([await amend("revoke"), await current()]).toEqual([revoked, revoked]);
  expect(revoked.revokedAt).toBeDefined();
  expect((await page()).html).toMatch(/has been revoked.*Mispelt Name.*Tenders/s);
  expect(await textOf(await pdfOf(learner, revoked))).toContain("revoked");
  for (const pdfPath of [certificate.pdfPath, `certificates/${certificate.id}.pdf`])
    expect((await pdfOf(learner, { pdfPath })).status).toBe(404);

  expect(await amend("reissue")).toEqual(certificate);
  expect((await audit()).map(([action]) => action)).toEqual(["certificateRevoked", "certificateReissued"]);
  expect(await outcome(admin.request("POST", "/admin/certificates/none/revoke"))).toMatch(/^404/);
});

test("issuing by hand twice is recorded once", async () => {
  const { id } = await enroll(learner, (await createProgram(admin)).program.id);
  for (let tries = 0; tries < 2; tries += 1) await admin.post(`/admin/enrollments/${id}/certificate`);
  expect(await audit()).toEqual([["certificateIssued", admin.id, learner.id]]);
});

test("a new name or logo reaches every certificate under a new path, but a new signatory signs no old one", async () => {
  const paths = new Set([certificate.pdfPath]);
  const { path: logoPath } = await admin.upload(await photoBytes(), "logo.jpg");
  for (const change of [{ name: "New School" }, { logoPath }, { signatory: "First Director" }]) {
    await setSchool(change);
    paths.add((await current()).pdfPath);
  }
  expect(paths.size).toBe(4);
  const pdf = await pdfOf(learner, await current());
  expect(await textOf(pdf)).toMatch(/New School.*First Director/s);
  expect(pdf.bytes.includes("/Subtype /Image")).toBe(true);

  const { id } = await enroll(learner, (await createProgram(admin)).program.id);
  certificate = await admin.post(`/admin/enrollments/${id}/certificate`);
  await setSchool({ signatory: "Second Director" });
  expect(await textOf(await pdfOf(learner, await current()))).toContain("First Director");
  expect(await textOf(await pdfOf(learner, await amend("reissue")))).toContain("Second Director");
});

test("a certificate of release 0.1.0 gets a page and a new PDF, and its old path still answers", async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "pal-kept-"));
  await cp("e2e/releases/0.1.0/school", DATA_DIR, { recursive: true });
  const { keptAt, token, replies } = JSON.parse(await readFile("e2e/releases/0.1.0/facts.json", "utf8"));
  const server = await startServer(readSettings({ DATA_DIR, PORT: "0", FFMPEG: "none" }), { now: () => keptAt });
  try {
    const holder = createClient(server.school.publicUrl, token);
    const [old] = replies["/certificates"].items;
    const [kept] = (await holder.get("/certificates")).items;
    expect((await page(kept.verifyUrl)).html).toContain(old.learnerName);
    expect(await textOf(await pdfOf(holder, kept))).toContain(kept.verifyUrl);
    expect(await textOf(await pdfOf(holder, old))).toContain(old.serial);
  } finally {
    await server.close();
    await rm(DATA_DIR, { recursive: true });
  }
});
