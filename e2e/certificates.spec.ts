import { createProgram, enroll } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { lessonPath, writeReflection } from "./steps/lessons";
import { expect, test } from "./support";

test("a certificate needs a connection, and appears by itself with the sync that completes the program", async ({
  school,
  device,
}) => {
  const learner = await school.learner();
  const { program, lessons } = await createProgram(school.admin);
  await enroll(learner, program.id);
  const { page } = device;
  await device.signIn(learner.email);
  await page.route("**/progress", (route) => (route.request().method() === "PUT" ? route.abort() : route.fallback()));
  await device.open(lessonPath(lessons[0]));
  await writeReflection(page);
  await device.open("/my-progress");
  await expect(page.getByText("No certificates yet")).toBeVisible();
  await expect(page.getByText("Your certificate follows as soon as the school has all your work.")).toBeVisible();
  await device.goOffline();
  await expect(page.getByText("Your certificate follows when you reconnect.")).toBeVisible();

  // The list is read on reconnect, before the upload gets through, so only the completion can refresh it.
  await Promise.all([page.waitForResponse("**/certificates"), device.goOnline()]);
  expect((await learner.get("/certificates")).items).toEqual([]);
  await page.unrouteAll();
  const download = page.getByRole("button", { name: /^Download PDF/ });
  await expect(download).toBeVisible({ timeout: 60_000 });

  await device.goOffline();
  await download.click();
  await expect(page.getByTestId("certificate").getByText("This needs a connection.")).toBeVisible();
});

test("a stored certificate still opens offline after Delete all, under its title", async ({ school, device }) => {
  const learner = await school.learner();
  const { program, lessons } = await createProgram(school.admin, { title: "Δημόσιες συμβάσεις: 1/2" });
  await enroll(learner, program.id);
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await device.page.getByRole("button", { name: /^Download for offline/ }).click();
  await expect(device.page.getByText("Available offline")).toBeVisible();
  await completeLessons(learner, lessons);
  await device.open("/my-progress");
  await device.page.getByRole("button", { name: /^Download PDF/ }).click();
  await expect(device.page.getByRole("button", { name: /^Open PDF/ })).toBeVisible();
  await device.open("/downloads");
  await device.page.getByRole("button", { name: "Delete all" }).click();
  await device.page
    .getByRole("dialog")
    .getByRole("button", { name: /^Delete/ })
    .click();
  await expect(device.page.getByText(program.title)).toBeHidden();

  await device.goOffline();
  await device.reopen("/my-progress");
  const [opened] = await Promise.all([
    device.page.waitForEvent("download"),
    device.page.getByRole("button", { name: /^Open PDF/ }).click(),
  ]);
  expect(opened.suggestedFilename()).toBe("Certificate - Δημόσιες συμβάσεις 1 2.pdf");
  expect(await opened.failure()).toBeNull();
});
