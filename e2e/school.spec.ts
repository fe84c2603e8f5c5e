import AxeBuilder from "@axe-core/playwright";
import { createProgram, enroll, pdfBytes } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { textOf } from "../server/testing/pdfs";
import { photoBytes } from "../server/testing/photos";
import { chooseFile, confirm, openAsAdmin } from "./steps/admin";
import { box, button, checkbox, heading, radio, row, sheet, shown } from "./steps/controls";
import { openedFile } from "./steps/journey";
import { expect, test } from "./support";

const link = (page, name) => page.getByRole("link", { name });

test("what an administrator sets shows on Sign-in, in the title and in Account, and stays offline", async ({
  school,
  device,
  newDevice,
}) => {
  const admin = await openAsAdmin(await newDevice(), school);
  await radio(admin, "School").click();
  await row(admin, "Settings").click();
  await box(admin, "School name").fill("Escuela Nacional");
  await chooseFile(admin, "Add logo", "logo.pdf", pdfBytes());
  await expect(admin.getByText("A logo must be")).toBeVisible();
  await chooseFile(admin, "Add logo", "logo.jpg", await photoBytes());
  await expect(button(admin, "Remove logo")).toBeVisible();
  await box(admin, "Time zone").fill("madri");
  await button(admin, "Europe/Madrid").click();
  await box(admin, "Contact").fill("office@school.example");
  await box(admin, "Privacy statement").fill("javascript:alert(1)");
  await box(admin, "Allowed e-mail domains").fill("@Gov.example; tax");
  await button(admin, "Save").click();
  await expect(admin.getByText("“tax” is not a domain")).toBeVisible();
  await expect(admin.getByText("Enter an address that begins with")).toBeVisible();
  await box(admin, "Privacy statement").fill("https://school.example/privacy");
  await box(admin, "Allowed e-mail domains").fill("@Gov.example; tax.example");

  await school.admin.patch("/admin/school", { signatory: "A Director", contact: "Someone else's" });
  await button(admin, "Save").click();
  await expect(admin.getByText("Contact, as they saved it")).toBeVisible();
  await button(admin, "Save").click();
  await expect(admin).toHaveTitle(/Admin.*Escuela Nacional/);
  expect(await school.admin.get("/school")).toMatchObject({
    timeZone: "Europe/Madrid",
    signatory: "A Director",
    allowedDomains: ["gov.example", "tax.example"],
  });

  async function expectIdentity() {
    await expect(shown(device.page, "Escuela Nacional")).toBeVisible();
    await expect(shown(device.page, "Contact: office@school.example")).toBeVisible();
    await expect(link(device.page, "Privacy statement")).toHaveAttribute("href", "https://school.example/privacy");
    await expect(link(device.page, "Accessibility statement")).toHaveCount(0);
    await expect(device.page.getByTestId("logo").locator("img")).toHaveJSProperty("naturalHeight", 40);
  }
  await device.open();
  await expectIdentity();
  await device.signIn((await school.learner()).email);
  await device.goOffline();
  await device.reopen("/account");
  await expectIdentity();

  await school.admin.patch("/admin/school", { name: "Renamed School" });
  await device.goOnline();
  await expect(shown(device.page, "Renamed School")).toBeVisible();
});

test("Sign-in does not wait for the school's identity", async ({ school, device }) => {
  await device.page.route("**/school", () => undefined);
  await device.signIn((await school.learner()).email);
  await expect(heading(device.page, "Home")).toBeVisible();
});

test("a renamed area shows its name, and a retired one is offered only to those who have it", async ({
  school,
  device,
  newDevice,
}) => {
  const admin = await openAsAdmin(await newDevice(), school, "/manage/areas");
  await row(admin, "Integrity").click();
  await box(admin, "Name").fill("Ethics");
  await radio(admin, "Gavel").click();
  await confirm(admin, "Save");
  for (const name of ["Procurement", "Budgeting"]) {
    await button(admin, `Retire ${name}`).click();
    await confirm(admin, "Retire");
    await expect(button(admin, `Offer ${name} again`)).toBeVisible();
  }
  expect((await school.admin.get("/areas")).items).toContainEqual({ id: "integrity", name: "Ethics", icon: "gavel" });

  await device.signIn((await school.learner({ areaIds: ["procurement"] })).email);
  await device.open("/onboarding");
  await expect(checkbox(device.page, "Ethics")).toBeVisible();
  await expect(checkbox(device.page, "Budgeting")).toHaveCount(0);
  await checkbox(device.page, "Procurement").click();
  await expect(checkbox(device.page, "Procurement")).not.toBeChecked();
});

test("a learner reads an event's description and link, also offline", async ({ school, device, newDevice }) => {
  const admin = await openAsAdmin(await newDevice(), school, "/manage/events");
  await button(admin, "Add event").click();
  await box(admin, "Title").fill("Open day");
  await box(admin, "Place or link").fill("https://meet.example/day");
  await box(admin, "Description").fill("Bring <b>questions</b>.");
  await checkbox(admin, "Procurement").click();
  await confirm(admin, "Save");

  await device.signIn((await school.learner()).email);
  await expect(row(device.page, "Open day")).toBeVisible();
  await device.goOffline();
  await device.reopen();
  await row(device.page, "Open day").click();
  await expect(link(sheet(device.page), "https://meet.example/day")).toBeVisible();
  await expect(sheet(device.page).getByText("Bring <b>questions</b>.")).toBeVisible();
});

test("a reissue and a revocation reach the stored copy and the public page, with the school's date", async ({
  school,
  newDevice,
}) => {
  // Wherever the test runs, the device is never on the school's day.
  await school.admin.patch("/admin/school", { timeZone: "Pacific/Kiritimati" });
  const device = await newDevice({ timezoneId: "Pacific/Pago_Pago" });
  const learner = await school.learner({ displayName: "Mispelt Name" });
  const { program, lessons } = await createProgram(school.admin);
  const enrollment = await enroll(learner, program.id);
  await completeLessons(learner, lessons);
  const [{ completedOn, verifyUrl }] = (await learner.get("/certificates")).items;
  const day = `Completed ${Number(completedOn.slice(8))} `;
  await device.signIn(learner.email);
  await device.open("/my-progress");
  await expect(device.page.getByTestId("certificate")).toContainText(day);
  expect(await textOf({ bytes: await openedFile(device.page, /^Download PDF/) })).toContain(day);

  async function copyAfterReconnecting() {
    await Promise.all([device.page.waitForResponse("**/media/certificates/*"), device.open("/my-progress")]);
    await device.goOffline();
    const bytes = await openedFile(device.page, /^Open PDF/);
    await device.goOnline();
    return textOf({ bytes });
  }
  await learner.patch("/me", { displayName: "Right Name" });
  const admin = await openAsAdmin(await newDevice(), school, `/manage/enrollment/${enrollment.id}`);
  await button(admin, "Reissue").click();
  await confirm(admin, "Reissue");
  expect(await copyAfterReconnecting()).toContain("Right Name");
  await button(admin, "Revoke").click();
  await confirm(admin, "Revoke");
  expect(await copyAfterReconnecting()).toContain("revoked");
  await expect(device.page.getByText("The school revoked this certificate")).toBeVisible();

  // The service worker must leave this page to the server.
  await expect(link(device.page, "Verification page")).toHaveAttribute("href", verifyUrl);
  await device.open(new URL(verifyUrl).pathname);
  await expect(heading(device.page, "This certificate has been revoked")).toBeVisible();
  expect((await new AxeBuilder({ page: device.page }).analyze()).violations).toEqual([]);
});
