import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { createProgram, enroll } from "../testing";
import { pdfOf, textOf } from "../testing/pdfs";
import { withSchool } from "../testing/suite";

let school, learner;
withSchool("each", async (started) => {
  school = started;
  learner = await school.learner();
  const { id } = await enroll(learner, (await createProgram(school.admin)).program.id);
  await school.admin.post(`/admin/enrollments/${id}/certificate`);
});

const listed = async (headers) => (await learner.request("GET", "/certificates", undefined, headers)).body.items[0];
const pdfText = async (headers) => textOf(await pdfOf(learner, await listed(headers)));
const speaking = (language) => ({ "accept-language": language });

test("the PDF is in her chosen language, or else her device's, or else the school's", async () => {
  await school.admin.patch("/admin/school", { language: "es" });
  expect(await pdfText()).toMatch(/Certificado.* de \w+ de \d{4}.*2 horas/s);
  expect(await pdfText(speaking("fr-BE"))).toContain("2 heures");
  await learner.patch("/me", { language: "pl" });
  expect(await pdfText(speaking("fr-BE"))).toContain("2 godziny");
});

test("the public page is in the visitor's language, not the holder's", async () => {
  await learner.patch("/me", { language: "pl" });
  const page = await fetch((await listed()).verifyUrl, { headers: speaking("fr") });
  expect(await page.text()).toMatch(/<html lang="fr">.*2 heures/s);
});

test("a word that the school corrects gives the PDF a new path", async () => {
  const before = await listed();
  const folder = join(school.env.DATA_DIR, "languages");
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, "en.json"), JSON.stringify({ "certificate.heading": "Diploma" }));
  expect((await listed()).pdfPath).not.toBe(before.pdfPath);
  expect(await pdfText()).toContain("Diploma");
});
