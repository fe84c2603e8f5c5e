import { addLesson } from "../server/testing";
import { courseLesson, zipOf } from "../server/testing/courses";
import { pryingCourse, startListener } from "../tests/support/pryingCourse";
import { coursePage } from "../tests/support/scormCourses";
import { button } from "./steps/controls";
import { closeCourse, pressInCourse, seeInCourse } from "./steps/courses";
import { openFirstLesson } from "./steps/enrolled";
import { downloadProgram, lessonPath } from "./steps/lessons";
import { expect, test } from "./support";

const hoarder = zipOf({
  "secret.txt": "Another lesson's file",
  "index.html": coursePage(`<p id="log"></p><script type="module">
    localStorage.answer = sessionStorage.answer = 42;
    document.cookie = "answer=42; path=/";
    await caches.open("answers");
    await (await navigator.storage.getDirectory()).getFileHandle("answers", { create: true });
    await new Promise((resolve) => (indexedDB.open("answers").onsuccess = resolve));
    log.textContent = "Stored";
  </script>`),
});

test("a course finds the token, the storage, another lesson and a second server out of reach", async ({
  school,
  device,
}) => {
  const outside = await startListener();
  try {
    const { lessons } = await openFirstLesson(school, device, [courseLesson(hoarder)]);
    const { page } = device;
    await seeInCourse(page, "Stored");
    const { path } = lessons[0].files.find(({ name }) => name === "secret.txt");
    const earlier = new URL("secret.txt", page.frames().at(-1).url()).href;
    const others = ["secret.txt", `/media/${path}`, `${school.url}/health`, earlier];
    const prying = await addLesson(school.admin, lessons[0].moduleId, courseLesson(pryingCourse(outside.url, others)));
    await downloadProgram(device, lessons[0]);

    await device.open(lessonPath({ ...lessons[0], id: prying.id }));
    await seeInCourse(page, "Reached: ownFile");
    await pressInCourse(page, "Follow");
    await expect(page.getByRole("status").filter({ hasText: "do not open" })).toContainText(`${outside.url}/link`);
    await pressInCourse(page, "Leave");
    await expect(page.getByText("The course tried to open another page")).toBeVisible();
    await button(page, "Try again").click();

    for (const [exit, directive] of [
      ["Send", /form-action/],
      ["Move the host", /frame-src/],
    ]) {
      await seeInCourse(page, "Reached: ownFile");
      const refused = page.waitForEvent("console", (message) => directive.test(message.text()));
      await pressInCourse(page, exit, { noWaitAfter: true });
      await refused;
      await closeCourse(page);
      await button(page, "Open course").click();
    }
    await seeInCourse(page, "Reached: ownFile");
    expect(outside.heard).toEqual([]);
  } finally {
    outside.close();
  }
});

test("a course that unregisters the service worker still opens offline", async ({ school, device }) => {
  const zip = zipOf({
    "index.html": coursePage(`<p id="log"></p><script type="module">
      await (await navigator.serviceWorker.ready).unregister();
      log.textContent = "Tidied up";
    </script>`),
  });
  const { lessons } = await openFirstLesson(school, device, [courseLesson(zip)]);
  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  for (let launch = 0; launch < 2; launch += 1) {
    await device.reopen(lessonPath(lessons[0]));
    await seeInCourse(device.page, "Tidied up");
  }
});
