import { onServer } from "../server/progress/progress.testing";
import { caseStudyLesson, createProgram, enroll, videoLesson, type TestSchool } from "../server/testing";
import { lessonPath, reflectionBox, seekVideo, videoPosition, watchVideo, writeReflection } from "./steps/lessons";
import { expect, test, type Device } from "./support";

const ON_THE_TRAIN = "On the train: I would declare the conflict of interest and step back from the panel.";
const AT_THE_DESK = "At my desk: I would ask the legal service first, and record its answer in the file.";

async function learnerWithProgram(school: TestSchool) {
  const plans = [videoLesson({ durationSec: 20 }), caseStudyLesson({ attachments: {} })];
  const { program, lessons } = await createProgram(school.admin, { title: "Fair tenders", lessons: plans });
  const learner = await school.learner();
  await enroll(learner, program.id);
  return { learner, program, video: lessons[0]!, caseStudy: lessons[1]! };
}

async function downloadAndGoOffline(device: Device, email: string, programId: string): Promise<void> {
  await device.signIn(email);
  await device.open(`/program/${programId}`);
  await device.page.getByRole("button", { name: "Download for offline" }).click();
  await expect(device.page.getByText("Available offline")).toBeVisible();
  await device.goOffline();
}

/** Without loading the page again, which could cut short the save that follows a pause. */
async function goOnToLesson({ page }: Device, title: string): Promise<void> {
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: title }).first().click();
}

const syncStatus = ({ page }: Device) => page.getByTestId("sync-status");

for (const first of ["phone", "tablet"] as const) {
  test(`two offline devices on one video and case study lose nothing when the ${first} reconnects first`, async ({
    school,
    newDevice,
  }) => {
    const { learner, program, video, caseStudy } = await learnerWithProgram(school);
    const devices = { phone: await newDevice(), tablet: await newDevice() };
    const shares = [
      { device: devices.phone, fromSec: 0, toSec: 11, text: ON_THE_TRAIN },
      { device: devices.tablet, fromSec: 9, toSec: Infinity, text: AT_THE_DESK },
    ];
    for (const { device, fromSec, toSec, text } of shares) {
      await downloadAndGoOffline(device, learner.email, program.id);
      await device.open(lessonPath(video));
      await seekVideo(device.page, fromSec);
      await watchVideo(device.page, { toSec, rate: 4 });
      await expect(device.page.getByText(/Watched [5-8]\d % of the 90 % needed/)).toBeVisible();
      await goOnToLesson(device, caseStudy.title);
      await writeReflection(device.page, text);
      await device.open("/downloads");
      await expect(syncStatus(device)).toContainText("2 items waiting for a connection");
    }

    const order = first === "phone" ? [devices.phone, devices.tablet] : [devices.tablet, devices.phone];
    for (const device of order) {
      await device.goOnline();
      await expect(syncStatus(device)).toContainText("All progress saved");
    }
    expect((await onServer(learner)).enrollments).toMatchObject([{ status: "completed" }]);
    expect(await learner.get("/certificates")).toMatchObject({ items: [{ programId: program.id }] });

    for (const device of order) {
      await device.open(lessonPath(caseStudy));
      await expect(device.page.getByText("Another version of your reflection")).toBeVisible();
      const inBox = await reflectionBox(device.page).inputValue();
      expect([ON_THE_TRAIN, AT_THE_DESK]).toContain(inBox);
      await expect(device.page.getByText(inBox === ON_THE_TRAIN ? AT_THE_DESK : ON_THE_TRAIN)).toBeVisible();
    }

    const { page } = devices.phone;
    const kept = await reflectionBox(page).inputValue();
    await page.getByRole("button", { name: "Discard this text" }).click();
    await page.getByRole("button", { name: "Discard", exact: true }).click();
    const textsOnServer = async () =>
      (await onServer(learner)).progress.flatMap((row) => row.reflections.flatMap(({ text }) => text || []));
    await expect.poll(textsOnServer).toEqual([kept]);
    await devices.tablet.open(lessonPath(caseStudy));
    await expect(devices.tablet.page.getByText("Another version of your reflection")).toBeHidden();
    await expect(reflectionBox(devices.tablet.page)).toHaveValue(kept);
  });
}

test("work pending at a 401 is hidden from the next user and sent when its own user returns", async ({
  school,
  device,
}) => {
  const { learner, program, video, caseStudy } = await learnerWithProgram(school);
  const colleague = await school.learner();
  await enroll(colleague, program.id);
  await downloadAndGoOffline(device, learner.email, program.id);
  await device.open(lessonPath(video));
  await watchVideo(device.page, { toSec: 6, rate: 4 });
  await expect(device.page.getByText(/Watched [3-8]\d %/)).toBeVisible();
  await goOnToLesson(device, caseStudy.title);
  await writeReflection(device.page, ON_THE_TRAIN);
  await device.open(`/program/${program.id}`);
  await expect(device.page.getByText("Waiting to sync")).toHaveCount(2);

  await school.db
    .deleteFrom("sessions")
    .where("userId", "=", learner.id)
    .where("deviceId", "!=", learner.deviceId)
    .execute();
  await device.goOnline();
  await expect(device.page).toHaveURL(/sign-in/);

  await device.signIn(colleague.email);
  await device.open("/downloads");
  await expect(syncStatus(device)).toContainText("All progress saved");
  await device.open(lessonPath(caseStudy));
  await expect(reflectionBox(device.page)).toHaveValue("");
  await device.open("/downloads");
  await expect(syncStatus(device)).toContainText("All progress saved");
  await device.open("/account");
  await device.page.getByRole("button", { name: "Sign out" }).click();
  await expect(device.page).toHaveURL(/sign-in/);
  expect((await onServer(learner)).progress).toEqual([]);
  expect(JSON.stringify(await onServer(colleague))).not.toContain(ON_THE_TRAIN);

  await device.signIn(learner.email);
  await expect.poll(async () => (await onServer(learner)).enrollments).toMatchObject([{ percent: 50 }]);
  await device.open(lessonPath(caseStudy));
  await expect(reflectionBox(device.page)).toHaveValue(ON_THE_TRAIN);
  await device.open(lessonPath(video));
  await expect.poll(() => videoPosition(device.page)).toBeGreaterThanOrEqual(6);
});

test("two browser tabs show each other's work, and a refused item says why and can be sent again", async ({
  school,
  device,
}) => {
  const { learner, caseStudy } = await learnerWithProgram(school);
  await device.signIn(learner.email);
  await device.open("/downloads");
  await expect(syncStatus(device)).toContainText("All progress saved");

  await device.context.route("**/progress", (route) =>
    route.continue({ postData: route.request().postData()?.replace('"positionSec":0', '"positionSec":-1') }),
  );
  const otherTab = await device.context.newPage();
  await otherTab.goto(school.url + lessonPath(caseStudy));
  await writeReflection(otherTab, AT_THE_DESK);
  await otherTab.close();
  await expect(syncStatus(device)).toContainText("1 item was refused");
  await expect(syncStatus(device)).toContainText(`Progress in “${caseStudy.title}”`);
  await expect(syncStatus(device)).toContainText("could not read it");

  await device.context.unrouteAll();
  await device.page.getByRole("button", { name: "Send again" }).click();
  await expect(syncStatus(device)).toContainText("All progress saved");
  expect((await onServer(learner)).progress).toMatchObject([{ reflections: [{ text: AT_THE_DESK }] }]);
});

test("a damaged row is mended and told of, a refusal can be dismissed, and a failed read is not called saved", async ({
  school,
  device,
}) => {
  const { learner, caseStudy } = await learnerWithProgram(school);
  const { page, context } = device;
  await device.signIn(learner.email);
  await device.open(lessonPath(caseStudy));
  await writeReflection(page, AT_THE_DESK);
  await expect.poll(async () => (await onServer(learner)).progress).toMatchObject([{ state: "completed" }]);
  await device.open("/downloads");
  await expect(syncStatus(device)).toContainText("All progress saved");

  await page.evaluate(async (lessonId) => {
    const done = (request) => new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const db: IDBDatabase = await done(indexedDB.open(name!));
      for (const table of db.objectStoreNames) {
        const store = db.transaction(table, "readwrite").objectStore(table);
        const keys: string[] = await done(store.getAllKeys());
        const key = keys.find((each) => String(each).endsWith(`sync/progress/${lessonId}`));
        if (key) await done(store.put('{"format":1,"val', key));
      }
    }
  }, caseStudy.id);
  await device.open(lessonPath(caseStudy));
  await expect(reflectionBox(page)).toHaveValue(AT_THE_DESK);

  await context.route("**/progress", (route) =>
    route.continue({ postData: route.request().postData()?.replace('"positionSec":0', '"positionSec":-1') }),
  );
  await writeReflection(page, ON_THE_TRAIN);
  await device.open("/downloads");
  await expect(syncStatus(device)).toContainText("1 item was refused");
  await expect(syncStatus(device)).toContainText("was damaged");
  await page.getByRole("button", { name: /^Dismiss.+Progress in/ }).click();
  await page.getByRole("button", { name: "Dismiss", exact: true }).click();
  await expect(syncStatus(device)).toContainText("All progress saved");
  await expect(syncStatus(device)).not.toContainText("was damaged");

  const json = { error: { code: "server_error", message: "Failed." } };
  await context.route("**/progress/changes*", (route) =>
    route.fulfill({ status: 500, headers: { "X-Api-Version": "1" }, json }),
  );
  await page.getByRole("button", { name: "Sync now" }).click();
  await expect(syncStatus(device)).toContainText("Could not check your progress");
});
