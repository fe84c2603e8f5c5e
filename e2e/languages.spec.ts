import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { box, button, heading, radio, row, shown, tab } from "./steps/controls";
import { expect, test } from "./support";

async function addFile(school, name, texts) {
  await mkdir(join(school.env.DATA_DIR, "languages"), { recursive: true });
  await writeFile(join(school.env.DATA_DIR, "languages", name), JSON.stringify(texts));
}

/** Opens Sign-in, and gives every text that was ever on it and the languages that were fetched. */
async function firstVisit(device, ready) {
  const fetched = [];
  device.page.on("request", (request) =>
    fetched.push(...(/\/(es|fr|pl)-\w+\.js$/.exec(request.url())?.slice(1) ?? [])),
  );
  await device.context.addInitScript(() => {
    window.seen = "";
    const note = () => (window.seen += document.getElementById("root")?.textContent ?? "");
    new MutationObserver(note).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await device.open();
  await expect(button(device.page, ready)).toBeVisible();
  return { fetched, seen: await device.page.evaluate(() => window.seen) };
}

test("a browser loads only its own language, and never shows English first", async ({ school, newDevice }) => {
  const polish = await newDevice({ locale: "pl-PL" });
  const { fetched, seen } = await firstVisit(polish, "Wyślij kod");
  expect(fetched).toEqual(["pl"]);
  expect(seen).not.toContain("Send code");
  await expect(polish.page.locator("html")).toHaveAttribute("lang", "pl");
  await button(polish.page, "Wyślij kod").click();
  await expect(shown(polish.page, /Proszę podać adres e-mail/)).toBeVisible();
  await box(polish.page, "Adres e-mail").fill("nowa@example.org");
  await button(polish.page, "Wyślij kod").click();
  await box(polish.page, "Kod").fill("0000000");
  await button(polish.page, "Zaloguj się").click();
  await expect(shown(polish.page, /Kod jest nieprawidłowy/)).toBeVisible();

  await school.admin.patch("/admin/school", { language: "es" });
  const german = await firstVisit(await newDevice({ locale: "de-DE" }), "Enviar código");
  expect(german.seen).not.toContain("Send code");
});

test("English needs no language file, and no answer about languages", async ({ device }) => {
  await device.page.route("**/languages", () => {});
  expect((await firstVisit(device, "Send code")).fetched).toEqual([]);
});

test("a choice made offline shows at once, survives a restart, and reaches her other devices", async ({
  school,
  device,
  newDevice,
}) => {
  const learner = await school.learner();
  await device.signIn(learner.email);
  await device.goOffline();
  await button(device.page, "Account").click();
  await row(device.page, "Language").click();
  await radio(device.page, "Français").click();
  await expect(heading(device.page, "Compte")).toBeVisible();
  await device.reopen();
  await expect(tab(device.page, "Catalogue")).toBeVisible();
  expect((await learner.get("/me")).language).toBeUndefined();

  await device.context.setOffline(false);
  await expect.poll(async () => (await learner.get("/me")).language, { timeout: 45_000 }).toBe("fr");
  const other = await newDevice();
  await other.signIn(learner.email);
  await button(other.page, "Compte").click();
  await row(other.page, "Langue").click();
  await other.page.getByRole("radio", { name: /^Automatique/ }).click();
  await expect(heading(other.page, "Account")).toBeVisible();
  await expect.poll(async () => (await learner.get("/me")).language).toBeUndefined();
  await device.reopen();
  await expect(tab(device.page, "Progress")).toBeVisible();
});

test("a school's own language can be chosen offline, and its corrections arrive", async ({ school, device }) => {
  await addFile(school, "de.json", { "account.title": "Mein Konto" });
  const kept = device.page.waitForResponse("**/languages/de");
  await device.signIn((await school.learner()).email);
  await (await kept).finished();
  await device.goOffline();
  await device.reopen("/account");
  await row(device.page, "Language").click();
  await radio(device.page, "Deutsch").click();
  await expect(heading(device.page, "Mein Konto")).toBeVisible();
  await expect(button(device.page, "Sign out")).toBeVisible();

  await addFile(school, "de.json", { "account.title": "Benutzerkonto" });
  await device.goOnline();
  await expect(heading(device.page, "Benutzerkonto")).toBeVisible();
});
