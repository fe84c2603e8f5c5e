import { completeLessons } from "../../server/testing/learning";
import { confirm } from "../steps/admin";
import { box, button, checkbox, heading, row, sheet, shown, tab } from "../steps/controls";
import { lessonPath, writeReflection } from "../steps/lessons";
import { addAuthenticator } from "../steps/passkeys";
import { ESSENTIALS, essentials, signInEnrolled, tour } from "./tour";

tour("start", async ({ school, device, page, audit, visit, peek }) => {
  await device.open();
  await visit(button(page, "Send code"), page.getByRole("alert"));
  await box(page, "E-mail").fill("new@example.org");
  await visit(button(page, "Send code"), box(page, "Code"));
  await box(page, "Code").fill(school.codeFor("new@example.org"));
  await button(page, "Sign in").click();
  await box(page, "Display name").fill("Learner");
  await visit(checkbox(page, "Procurement"), button(page, "Continue"));
  await visit(button(page, "Continue"), box(page, "Goal 1"));
  await box(page, "Goal 1").fill("Run an open tender from the first notice to the signed contract");
  await visit(button(page, "Save"), button(page, new RegExp(ESSENTIALS)));
  await visit(button(page, "Edit goals"), box(page, "Goal 1"));
  await box(page, "Goal 1").fill("Something else");
  await visit(button(page, "Back"), sheet(page));
  await button(page, "Discard").click();
  await visit(tab(page, "Catalog"), box(page, "Search programs"));
  await peek(button(page, "Area"));
  await box(page, "Search programs").fill("Astronomy");
  await audit(shown(page, "No programs match"));
  await visit(tab(page, "Progress"), heading(page, "Progress"));
  await device.open("/manage/people");
  await audit(shown(page, "Not allowed"));
  await device.open("/nowhere");
  await audit(button(page, "Go to Home"));
});

tour("program", async ({ school, device, page, audit, visit, peek }) => {
  const { program, lessons } = await essentials(school);
  const learner = await school.learner();
  await device.context.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 200_000_000, usage: 0 });
  });
  await device.signIn(learner.email);
  await device.open(`/program/${program.id}`);
  await audit(button(page, "Enroll"));
  await button(page, "Enroll").click();
  await peek(button(page, "Download for offline"));
  await button(page, "Download for offline").click();
  await visit(button(page, "Download anyway"), shown(page, "Available offline"));
  await peek(button(page, "Remove lesson 1"));
  await peek(page.getByRole("switch", { name: "Keep my next lessons" }));
  await completeLessons(learner, lessons.slice(0, 1));
  await visit(button(page, "Manage downloads"), button(page, "Remove finished lessons"));
  await visit(button(page, "Remove finished lessons"), sheet(page));
  await confirm(page, "Remove");
  await audit(shown(page, "Partly on this device"));
  await peek(button(page, `Delete ${ESSENTIALS}`));
  await visit(button(page, "Delete all"), sheet(page));
  await confirm(page, "Delete all");
  await audit(shown(page, "Nothing downloaded yet"));

  await completeLessons(learner, lessons.slice(1));
  await device.open("/my-progress");
  await page.getByRole("img", { name: /Bar chart/ }).waitFor();
  await audit(row(page, "Download PDF"));
});

tour("account", async (walk) => {
  const { device, page, audit, visit, peek } = walk;
  await addAuthenticator(device);
  const { lessons } = await signInEnrolled(walk);
  await button(page, "Account").click();
  await visit(button(page, "Add a passkey"), row(page, "Remove passkey"));
  await peek(row(page, "Remove passkey"));
  await peek(button(page, "Delete account"));
  await button(page, "Change name").click();
  await sheet(page).getByRole("textbox").fill("Li 明");
  await visit(button(page, "Save"), shown(page, /Use another spelling/));

  await page.route("**/progress", (route) =>
    route.continue({ postData: route.request().postData()?.replace('"positionSec":0', '"positionSec":-1') }),
  );
  await device.open(lessonPath(lessons.at(-1)));
  await writeReflection(page);
  await device.open("/downloads");
  await audit(row(page, "Send again"));
  await device.open("/account");
  await peek(button(page, "Sign out"));
});

tour("community", async (walk) => {
  const { school, device, page, audit, visit, peek } = walk;
  const { learner } = await signInEnrolled(walk);
  await visit(tab(page, "Forums"), row(page, "General"));
  await visit(row(page, "General"), button(page, "New thread"));
  await visit(button(page, "New thread"), box(page, "Message"));
  await box(page, "Title").fill("Framework agreements");
  await box(page, "Message").fill("How long may a framework agreement run?");
  await visit(button(page, "Post thread"), box(page, "Reply"));
  await peek(button(page, "Edit post"));
  await peek(button(page, "Delete post"));
  await button(page, "Link a lesson").click();
  await visit(row(sheet(page), ESSENTIALS), row(sheet(page), "Run a tender"));
  await row(sheet(page), "Run a tender").click();

  const [thread] = (await learner.get("/forums/general/threads")).items;
  const post = await school.admin.post(`/threads/${thread.id}/posts`, { body: "Four years, as a rule." });
  await school.admin.post(`/threads/${thread.id}/posts`, { body: "Longer only in exceptional cases." });
  await school.admin.patch(`/posts/${post.id}`, { hidden: true });
  await school.admin.patch(`/threads/${thread.id}`, { locked: true });
  await page.reload();
  await audit(shown(page, "Removed by moderator"));
  await device.open("/inbox");
  await audit(button(page, /New reply/));
});

tour("failures", async (walk) => {
  const { device, page, audit, visit } = walk;
  const { program, lessons } = await signInEnrolled(walk);
  const answer = (address, reply) =>
    page.route(address, async (route) => route.fulfill({ response: await route.fetch(), ...reply }));
  await answer("**/forums*", { status: 500, json: { error: { code: "internal", message: "Failed" } } });
  await visit(tab(page, "Forums"), shown(page, "This could not be loaded"));
  await page.unrouteAll();

  await device.goOffline();
  await visit(tab(page, "Notifications"), shown(page, "This needs a connection"));
  await device.open(lessonPath(lessons[0]));
  await audit(shown(page, /isn.t downloaded/));
  await device.goOnline();

  await answer("**/recommendations*", { json: { items: [{ id: `${program.id}x` }], next: null } });
  await device.open();
  await audit(heading(page, "This screen could not be shown"));
  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new Error("The storage is locked.");
    };
  });
  await device.open();
  await audit(heading(page, "Your saved data could not be read"));
  await page.addInitScript(() => Object.defineProperty(window, "isSecureContext", { value: false }));
  await device.open();
  await audit(heading(page, "This address cannot keep your work"));
});
