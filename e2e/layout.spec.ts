import { loadDemoSchool } from "../demo";
import { enroll } from "../server/testing";
import { violations } from "./access/checks";
import { ESSENTIALS, essentials } from "./access/tour";
import { openAsAdmin } from "./steps/admin";
import { expect, test } from "./support";

const boxesOf = (locator) => locator.evaluateAll((all) => all.map((it) => it.getBoundingClientRect().toJSON()));

test("on a desk the tabs stand at the side, and programs are a table that opens by any cell", async ({
  school,
  newDevice,
}) => {
  await loadDemoSchool(school.server);
  const device = await newDevice({ viewport: { width: 1024, height: 768 } });
  const { page } = device;
  await openAsAdmin(device, school);
  const table = page.getByRole("table", { name: "Programs" });
  await expect(table.getByRole("columnheader")).toHaveText(["Program", "Area", "Details", "Status"]);
  const [tableBox] = await boxesOf(table);
  for (const tab of await boxesOf(page.getByRole("tab"))) expect(tab.right).toBeLessThan(tableBox.left);
  expect(await violations(page)).toEqual([]);

  await table.getByRole("row", { name: ESSENTIALS }).getByText("Published").click();
  await expect(page.getByRole("button", { name: "Add module" })).toBeVisible();
});

test("at 320 wide an administrator's tabs keep to one line, and the current one is labelled", async ({
  school,
  newDevice,
}) => {
  const device = await newDevice({ viewport: { width: 320, height: 568 } });
  await openAsAdmin(device, school);
  await device.openTab("Notifications");
  const tabs = device.page.getByRole("tab");
  await expect(tabs.getByText(/[a-z]/i)).toHaveText(["Notifications"]);
  expect(new Set((await boxesOf(tabs)).map(({ top }) => top)).size).toBe(1);

  await device.page.setViewportSize({ width: 375, height: 812 });
  await expect(tabs.getByText(/[a-z]/i)).toHaveCount(6);
});

test("the Catalog marks the programs that she is enrolled in, and no other", async ({ school, device }) => {
  await loadDemoSchool(school.server);
  const learner = await school.learner();
  await enroll(learner, (await essentials(school)).program.id);
  await device.signIn(learner.email);
  await device.openTab("Catalog");
  await expect(device.page.getByRole("button", { name: /\bEnrolled\b/ })).toHaveText([new RegExp(ESSENTIALS)]);
});
