import { createHash } from "node:crypto";
import { readdirSync } from "node:fs";
import { cp, readFile } from "node:fs/promises";
import { startServer } from "../../server/main";
import { readSettings } from "../../server/settings";
import { createClient } from "../../server/testing";
import { pdfOf, textOf } from "../../server/testing/pdfs";
import { expectOnServer } from "../steps/enrolled";
import { openedFile } from "../steps/journey";
import { lessonPath, REFLECTION, reflectionBox, simulationFrame, videoPosition } from "../steps/lessons";
import { expect, OFFLINE_BANNER, PHONE, test } from "../support";
import { browserReaching, ORIGIN } from "./origin";

const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

/** Today's server on a copy of the kept school, with its clock set back so that the kept sessions still hold. */
async function openKept(folder) {
  const facts = JSON.parse(await readFile(`${folder}/facts.json`, "utf8"));
  const DATA_DIR = test.info().outputPath("school");
  await cp(`${folder}/school`, DATA_DIR, { recursive: true });
  const age = Date.now() - facts.keptAt;
  const server = await startServer(readSettings({ DATA_DIR, PORT: "0" }), { now: () => Date.now() - age });
  return { ...facts, server, learner: createClient(`http://127.0.0.1:${server.port}`, facts.token) };
}

for (const version of readdirSync("e2e/releases").filter((name) => /^\d/.test(name))) {
  const folder = `e2e/releases/${version}`;

  test(`a school written by release ${version} loses nothing in this one`, async () => {
    const { server, learner, replies, files } = await openKept(folder);
    // A PDF that is drawn otherwise gets a new path, and the old one goes on answering.
    for (const certificate of replies["/certificates"].items) {
      expect(await textOf(await pdfOf(learner, certificate))).toContain(certificate.serial);
      certificate.pdfPath = expect.stringContaining(certificate.id);
    }
    for (const [path, reply] of Object.entries(replies)) expect(await learner.get(path), path).toMatchObject(reply);
    for (const file of files)
      expect(sha256((await learner.request("GET", `/media/${file.path}`)).bytes)).toBe(file.sha256);
    await server.close();
  });

  test(`a device written by release ${version} opens its downloads and sends its unsent work`, async () => {
    const { server, learner, lessons } = await openKept(folder);
    const [video, quiz, simulation, caseStudy] = lessons;
    const browser = await browserReaching(server.port);
    const page = await browser.newPage({
      storageState: `${folder}/device.json`,
      serviceWorkers: "block",
      viewport: PHONE,
    });
    // Today's app loads, and hears nothing from the API.
    await page.route(`${ORIGIN}/**`, (route) =>
      route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
    );

    await page.goto(ORIGIN + lessonPath(video));
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await expect.poll(async () => Math.floor(await videoPosition(page))).toBe(10);
    await page.goto(ORIGIN + lessonPath(quiz));
    await expect(page.getByText("Question 2 of 2")).toBeVisible();
    await page.goto(ORIGIN + lessonPath(simulation));
    await expect(simulationFrame(page).getByRole("button")).toBeVisible();
    await page.goto(ORIGIN + lessonPath(caseStudy));
    await expect(reflectionBox(page)).toHaveValue(REFLECTION);
    expect(sha256(await openedFile(page, caseStudy.files[0].name))).toBe(caseStudy.files[0].sha256);
    await page.goto(`${ORIGIN}/my-progress`);
    expect((await openedFile(page, /^Open PDF/)).subarray(0, 5).toString()).toBe("%PDF-");

    await page.unrouteAll();
    await page.goto(`${ORIGIN}/downloads`);
    await expect(page.getByText("Available offline")).toBeVisible();
    await expectOnServer(learner, caseStudy, { state: "completed", reflections: [{ text: REFLECTION }] });
    const { attempts } = await learner.get("/progress");
    expect(attempts.filter(({ lessonId }) => lessonId === quiz.id)).toMatchObject([{ scorePercent: 50 }]);
    await browser.close();
    await server.close();
  });
}
