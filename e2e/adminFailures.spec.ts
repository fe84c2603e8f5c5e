import { createProgram, pdfBytes, videoBytes } from "../server/testing";
import { chooseFile, confirm, openAsAdmin, save, startLesson, upload } from "./steps/admin";
import { box, button, row, sheet, shown } from "./steps/controls";
import { expect, test } from "./support";

async function openProgram(school, device) {
  const authored = await createProgram(school.admin);
  return { ...authored, page: await openAsAdmin(device, school, `/manage/program/${authored.program.id}`) };
}

/** Lets the upload start and never answers it. */
const holdUploads = (page) => page.context().route("**/media?*", () => undefined);

test("a failed save keeps what was typed and uploaded, and the next one stores it", async ({ school, device }) => {
  const { page, program } = await openProgram(school, device);
  await startLesson(page, "Case study", "Hard-won title");
  await box(page, "Case text").fill("An hour of writing.");
  await upload(page, "Add attachment", "annex.pdf", pdfBytes());

  await school.stop();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText(/Not saved.*needs a connection/);
  await expect(box(page, "Title")).toHaveValue("Hard-won title");

  await school.restart();
  await save(page);
  expect((await school.admin.get(`/programs/${program.id}/package`)).lessons.slice(1)).toMatchObject([
    { title: "Hard-won title", body: "An hour of writing.", files: [{ name: "annex.pdf" }] },
  ]);
});

test("unsaved text is not left without a question, by any way out", async ({ school, device }) => {
  const { page } = await openProgram(school, device);
  await button(page, "Edit details").click();
  await box(page, "Description").fill("Half a thought");

  for (const leave of [() => button(page, "Back").click(), () => page.evaluate(() => history.back())]) {
    await leave();
    await confirm(page, "Keep editing");
    await expect(box(page, "Description")).toHaveValue("Half a thought");
    await expect(page).toHaveURL(/manage\/details/);
  }
  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(box(page, "Description")).toHaveValue("Half a thought");

  await page.evaluate(() => history.back());
  await confirm(page, "Discard");
  await button(page, "Edit details").click();
  await box(page, "Description").fill("Another thought");
  await button(page, "Back").click();
  await confirm(page, "Discard");
  await expect(page).toHaveURL(/manage\/program/);
  await button(page, "Add module").click();
  await box(page, "Title").fill("Half a title");
  await button(page, "Close").click();
  await button(sheet(page), "Keep editing").click();
  await expect(box(page, "Title")).toHaveValue("Half a title");
});

test("a refused file says why, and leaves the earlier file in place", async ({ school, device }) => {
  const { page } = await openProgram(school, device);
  await startLesson(page, "Video", "Lecture");
  await button(page, "Save").click();
  await expect(shown(page, "Upload the file first.")).toBeVisible();
  await upload(page, "Upload video", "good.mp4", videoBytes());

  const cutShort = videoBytes().subarray(0, 3_000);
  const { error } = (await school.admin.tryUpload(cutShort, "cut.mp4")).body;
  await chooseFile(page, "Replace file", "cut.mp4", cutShort);
  await expect(shown(page, error.message)).toBeVisible();
  await chooseFile(page, "Replace file", "slides.mp4", pdfBytes());
  await expect(shown(page, "slides.mp4 is not a video")).toBeVisible();
  await expect(shown(page, "good.mp4")).toBeVisible();
});

test("an upload shows its bar, can be cancelled, and gives up when nothing moves", async ({ school, device }) => {
  await device.context.clock.install();
  const { page } = await openProgram(school, device);
  await startLesson(page, "Video", "Lecture");
  await holdUploads(page);

  await chooseFile(page, "Upload video", "slow.mp4", videoBytes());
  await expect(page.getByRole("progressbar", { name: "Uploading slow.mp4" })).toBeVisible();
  await expect(button(page, "Save")).toBeDisabled();
  await button(page, "Cancel upload").click();
  await expect(button(page, "Save")).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);

  await chooseFile(page, "Upload video", "stuck.mp4", videoBytes());
  await expect(page.getByRole("progressbar")).toBeVisible();
  await device.context.clock.fastForward(16_000);
  await expect(page.getByRole("alert")).toContainText("needs a connection");
  await expect(box(page, "Title")).toHaveValue("Lecture");
});

test("an upload with an expired session leads to Sign-in", async ({ school, device }) => {
  const { page } = await openProgram(school, device);
  await startLesson(page, "Video", "Lecture");
  await school.db.deleteFrom("sessions").execute();
  await chooseFile(page, "Upload video", "late.mp4", videoBytes());
  await expect(box(page, "E-mail")).toBeVisible();
});

test("offline, Admin says that it needs a connection", async ({ school, device }) => {
  const { page } = await openProgram(school, device);
  await expect(row(page, "Case study lesson")).toBeVisible();
  await device.goOffline();
  await expect(shown(page, "Admin needs a connection")).toBeVisible();
  await row(page, "Case study lesson").click();
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await device.reopen("/manage");
  await expect(shown(device.page, "This needs a connection")).toBeVisible();
});

test("a learner has no Admin tab, and every Admin path says Not allowed", async ({ school, device }) => {
  const { program, lessons } = await createProgram(school.admin);
  await device.signIn((await school.learner()).email);
  await expect(device.page.getByRole("tab", { name: "Catalog" })).toBeVisible();
  await expect(device.page.getByRole("tab", { name: "Admin" })).toHaveCount(0);

  const ofProgram = ["program", "details", "order", "learners", "enrollment"].map((name) => `/${name}/${program.id}`);
  for (const path of [
    "",
    "/new",
    "/events",
    "/areas",
    "/people",
    ...ofProgram,
    `/lesson/${program.id}/${lessons[0].id}`,
  ]) {
    await device.open(`/manage${path}`);
    await expect(shown(device.page, "Not allowed")).toBeVisible();
  }
});
