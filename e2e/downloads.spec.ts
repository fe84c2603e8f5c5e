import type { Page } from "@playwright/test";
import { addLesson, quizLesson, type TestUser } from "../server/testing";
import { enrolledIn, replaceVideo, video } from "../tests/downloads/programs";
import {
  always,
  holdsReplies,
  inTurn,
  serverRefusal,
  startFaultyProxy,
  type FaultyProxy,
} from "../tests/support/faultyProxy";
import { button } from "./steps/controls";
import { lessonPath, readyVideo, watchVideo } from "./steps/lessons";
import { test as base, expect, OFFLINE_BANNER } from "./support";

const test = base.extend<{ link: FaultyProxy; learner: TestUser }>({
  link: async ({ school }, provide) => {
    const link = await startFaultyProxy(school.url);
    await provide(link);
    await link.close();
  },
  learner: async ({ school }, provide) => provide(await school.learner()),
  device: async ({ newDevice, link }, provide) => provide(await newDevice({ origin: link.url })),
});

const panel = (page: Page) => page.getByTestId("package-panel");
const mediaCalls = (link: FaultyProxy) => link.calls.filter(({ path }) => path.startsWith("/media/"));

async function download(page: Page) {
  await button(page, "Download for offline").click();
  await expect(panel(page)).toContainText("Available offline");
}

/** The names of all files that the browser holds for the app. */
function storedFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    async function walk(directory: FileSystemDirectoryHandle): Promise<string[]> {
      const names: string[] = [];
      for await (const entry of directory.values()) {
        names.push(...(entry.kind === "file" ? [entry.name] : await walk(entry as FileSystemDirectoryHandle)));
      }
      return names;
    }
    return walk(await navigator.storage.getDirectory());
  });
}

test("a reload in mid-download goes on by itself from the same byte", async ({ school, learner, device, link }) => {
  const { program, lessons } = await enrolledIn(school, learner, { lessons: [video(3_000_000)] });
  link.fault = inTurn("/media/", { stallAt: 1_700_000 });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await expect(panel(device.page)).toContainText("3 MB");
  await button(device.page, "Download for offline").dblclick({ delay: 60 });
  await expect(panel(device.page)).toContainText("1.7 MB of 3 MB");

  await device.open("/");
  await expect.poll(() => mediaCalls(link).length).toBe(2);
  expect(mediaCalls(link)[1]?.from).toBeGreaterThanOrEqual(1_650_000);
  await device.open(`/program/${program.id}`);
  await expect(panel(device.page)).toContainText("Available offline");

  await device.goOffline();
  await device.reopen(lessonPath(lessons[0]!));
  await watchVideo(device.page, { toSec: 1 });
  await expect(device.page.getByText(OFFLINE_BANNER)).toBeVisible();
});

test("an update in another tab leaves an open lesson playing its version", async ({
  school,
  learner,
  device,
  link,
}) => {
  const { program, lessons } = await enrolledIn(school, learner, {
    lessons: [video(500_000), quizLesson()],
  });
  const oldFile = `${lessons[0]!.files[0]!.sha256}.mp4`;
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await download(device.page);
  await device.page.getByRole("button", { name: /^Lecture/ }).click();
  const player = await readyVideo(device.page);
  const playedBytes = () =>
    player.evaluate(async (it: HTMLVideoElement) => (await (await fetch(it.currentSrc)).blob()).size);

  await replaceVideo(school, lessons[0]!.id, 700_000);
  const other = await device.context.newPage();
  await other.goto(`${link.url}/program/${program.id}`);
  await expect(panel(other)).toContainText(/Update available\s*700 kB/);
  await expect(other.getByText("Update available · 700 kB")).toBeVisible();
  await button(other, "Update").click();
  await expect(panel(other)).toContainText("Available offline");
  await other.close();

  expect(await playedBytes()).toBe(500_000);
  await watchVideo(device.page, { toSec: 1 });
  await button(device.page, "Back").click();
  await expect.poll(() => storedFiles(device.page)).not.toContain(oldFile);
  await device.page.getByRole("button", { name: /^Lecture/ }).click();
  await readyVideo(device.page);
  expect(await playedBytes()).toBe(700_000);
});

test("low space brings a warning, and the learner may go on", async ({ school, learner, device, link }) => {
  const { program } = await enrolledIn(school, learner, { lessons: [video(2_000_000)] });
  await device.context.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 201_000_000, usage: 0 });
  });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  const { page } = device;

  await button(page, "Download for offline").click();
  await expect(page.getByRole("dialog")).toContainText("This needs 2 MB, and the device has 201 MB free.");
  await button(page, "Cancel").click();
  expect(mediaCalls(link)).toEqual([]);
  await button(page, "Download for offline").click();
  await button(page, "Download anyway").click();
  await expect(panel(page)).toContainText("Available offline");
});

test("a 404 makes one lesson unavailable and the others arrive", async ({ school, learner, device, link }) => {
  const lost = video(100_000, "Lost");
  const { program, lessons } = await enrolledIn(school, learner, {
    lessons: [lost, video(100_000, "Kept")],
  });
  link.fault = always(lessons[0]!.mediaPath!, serverRefusal(404));
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await button(device.page, "Download for offline").click();

  await expect(button(device.page, /^Lost/)).toContainText("Unavailable");
  await expect(button(device.page, /^Kept/)).toContainText("Downloaded");
  await expect(device.page.getByText("Available offline")).toBeHidden();
  await device.goOffline();
  await device.open(lessonPath(lessons[0]!));
  await expect(device.page.getByText(/This lesson (isn't downloaded|is unavailable)/)).toBeVisible();
});

test("a corrupted file fails after three retries, and a retry mends it", async ({ school, learner, device, link }) => {
  const { program } = await enrolledIn(school, learner, { lessons: [video(100_000)] });
  link.fault = always("/media/", { flipAt: 50_000 });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await button(device.page, "Download for offline").click();

  await expect(button(device.page, /^Lecture/)).toContainText("Download failed – retry", { timeout: 60_000 });
  expect(mediaCalls(link)).toHaveLength(4);
  link.fault = () => undefined;
  await button(device.page, "Download failed – retry").click();
  await expect(panel(device.page)).toContainText("Available offline");
});

test("Downloads pauses, resumes and deletes, and asks first", async ({ school, learner, device, link }) => {
  const enrol = async (title: string, size: number) =>
    (await enrolledIn(school, learner, { title, lessons: [video(size)] })).program;
  const [ethics, budgets] = [await enrol("Ethics", 1_000_000), await enrol("Budgets", 2_000_000)];
  await device.signIn(learner.email);
  await device.open(`/program/${ethics.id}`);
  const { page } = device;
  await download(page);
  link.fault = inTurn("/media/", { stallAt: 500_000 });
  await device.open(`/program/${budgets.id}`);
  await button(page, "Download for offline").click();
  await expect(panel(page)).toContainText("500 kB of 2 MB");
  await expect(button(page, "Pause")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(panel(page)).toContainText("Paused");

  await device.open("/downloads");
  const row = (name: string) => page.getByRole("group", { name });
  await expect(page.getByRole("heading", { name: "1.5 MB" })).toBeVisible();
  await expect(page.getByRole("switch", { name: "Wi-Fi only" })).toBeChecked();
  await row("Budgets").getByRole("button", { name: "Resume" }).click();
  await expect(row("Budgets")).toContainText("Available offline");
  await expect(row("Budgets")).toContainText("2 MB");

  await row("Ethics").getByTestId("swipe-delete").click();
  await button(page, "Keep").click();
  await button(page, "Delete Ethics").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(row("Ethics")).toBeHidden();
  await button(page, "Delete all").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete all" }).click();
  await expect(page.getByText("Nothing downloaded yet")).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test("a cellular link holds back media until one tap allows it", async ({ school, learner, device, link }) => {
  const { program } = await enrolledIn(school, learner, { lessons: [video(100_000)] });
  await device.context.addInitScript(() => {
    Object.defineProperty(navigator, "connection", { value: Object.assign(new EventTarget(), { type: "cellular" }) });
  });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await button(device.page, "Download for offline").click();
  await expect(panel(device.page)).toContainText("Waiting for Wi-Fi");
  expect(mediaCalls(link)).toEqual([]);
  await button(device.page, "Use mobile data").click();
  await expect(panel(device.page)).toContainText("Available offline");
});

test("the screen stays on during a download, and no longer", async ({ school, learner, device, link }) => {
  const { program } = await enrolledIn(school, learner, { lessons: [video(100_000)] });
  await device.context.addInitScript(() => {
    const mark = (on: boolean) => document.documentElement.toggleAttribute("data-awake", on);
    const request = async () => mark(true) && { release: () => mark(false) };
    Object.defineProperty(navigator, "wakeLock", { value: { request } });
  });
  link.fault = always("/media/", { stallAt: 1000 });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await button(device.page, "Download for offline").click();
  await expect(device.page.locator("html")).toHaveAttribute("data-awake");
  await button(device.page, "Cancel").click();
  await expect(button(device.page, "Download for offline")).toBeVisible();
  await expect(device.page.locator("html")).not.toHaveAttribute("data-awake");
});

test("a damaged video is admitted offline, and only its bad block is fetched", async ({
  school,
  learner,
  device,
  link,
}) => {
  const { program, lessons } = await enrolledIn(school, learner, { lessons: [video(2_500_000)] });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  const { page } = device;
  await download(page);
  await device.goOffline();
  await page.evaluate(async () => {
    const [owner] = await Array.fromAsync((await navigator.storage.getDirectory()).values());
    const folder = await (owner as FileSystemDirectoryHandle).getDirectoryHandle("packages");
    const file = (await Array.fromAsync(folder.values())).find(({ name }) => name.endsWith(".mp4"));
    const writable = await (file as FileSystemFileHandle).createWritable({ keepExistingData: true });
    await writable.write({ type: "write", position: 1_500_000, data: "damage" });
    await writable.close();
  });

  await page.clock.install({ time: Date.now() + 8 * 86_400_000 });
  await device.open(`/program/${program.id}`);
  await expect(panel(page)).toContainText("Available offline");
  await page.clock.fastForward(31_000);
  await expect(panel(page)).toContainText("1 lesson is damaged on this device");
  await expect(button(page, /^Lecture/)).toContainText("Damaged on this device");
  await expect(page.getByText("Available offline")).toBeHidden();

  link.calls.length = 0;
  await device.goOnline();
  await expect(panel(page)).toContainText("Available offline");
  expect(mediaCalls(link).map(({ from, sent }) => [from, sent])).toEqual([[1_048_576, 1_048_576]]);
  await device.open(lessonPath(lessons[0]!));
  await watchVideo(page, { toSec: 1 });
});

for (const [proxy, fault] of Object.entries({
  "strips Range and holds replies": { ignoreRange: true, ...holdsReplies(100e6) },
  // Chromium takes no compressed answer to a range, so this one needs the plain GET.
  "compresses every reply": { gzip: true },
})) {
  test(`a download finishes through a proxy that ${proxy}`, async ({ school, learner, device, link }) => {
    const { program } = await enrolledIn(school, learner, { lessons: [video(9_000_000)] });
    link.fault = always("/media/", fault);
    await device.signIn(learner.email);
    await device.open(`/program/${program.id}`);
    await download(device.page);
  });
}

test("a private window says that it cannot keep downloads, and plays online", async ({ school, learner, device }) => {
  const { program, lessons } = await enrolledIn(school, learner, { lessons: [video(100_000)] });
  await device.context.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException("Private.", "SecurityError"));
  });
  await device.signIn(learner.email);
  for (const path of [`/program/${program.id}`, "/downloads"]) {
    await device.open(path);
    await expect(device.page.getByText("This window cannot keep downloads")).toBeVisible();
    await expect(device.page.getByText(/Free some space|Unlock the device|Download for offline/)).toBeHidden();
  }
  await device.open(lessonPath(lessons[0]!));
  await watchVideo(device.page, { toSec: 1 });
});

test("after Update on Downloads, the program lists its present lessons offline", async ({
  school,
  learner,
  device,
}) => {
  const { program, lessons } = await enrolledIn(school, learner, {
    title: "Ethics",
    lessons: [video(50_000, "Kept"), video(50_000, "Dropped")],
  });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  const { page } = device;
  await download(page);
  await school.admin.delete(`/admin/lessons/${lessons[1]!.id}`);
  for (const title of ["Added", "Also new"]) await addLesson(school.admin, lessons[0]!.moduleId, video(50_000, title));

  await button(page, "Manage downloads").click();
  const row = page.getByRole("group", { name: "Ethics" });
  await row.getByRole("button", { name: "Update", exact: true }).click();
  await expect(row).toContainText("Available offline");
  await expect(row).toContainText("3 lessons");
  await device.goOffline();
  await device.open(`/program/${program.id}`);
  await expect(page.getByText("0 of 3 lessons")).toBeVisible();
  await expect(button(page, /^Added/)).toContainText("Downloaded");
  await expect(button(page, /^Dropped/)).toBeHidden();
});
