import AxeBuilder from "@axe-core/playwright";
import { loadDemoSchool } from "../demo";
import { button, confirm, openAsAdmin, radio, row, sheet, shown } from "./steps/admin";
import { halfwayLearner } from "./steps/halfwayLearner";
import { simulationFrame } from "./steps/lessons";
import { expect, test } from "./support";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Gives a function that presses a control, waits for what that brings, and runs axe on it. */
function auditor(page) {
  return async (control, arrived) => {
    await control.click();
    await expect(arrived).toBeVisible();
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  };
}

test("the program builder, its forms and its sheets have no axe violation", async ({ school, device }) => {
  await loadDemoSchool(school.server);
  const page = await openAsAdmin(device, school, "/");
  const audit = auditor(page);
  const program = row(page, "Public Procurement Essentials");
  await audit(page.getByRole("tab", { name: "Admin" }), button(page, "New program"));
  await audit(program, button(page, "Add module"));

  for (const [control, arrived] of [
    [radio(page, "Archived"), button(page, "Archive")],
    [button(page, "Add module"), button(page, "Save")],
    [button(page, "Add assignment"), button(page, "Save")],
    [button(page, "Add lesson to In practice"), row(sheet(page), "Quiz")],
    [button(page, "Delete Run a tender"), button(page, "Delete")],
  ]) {
    await audit(control, arrived);
    await confirm(page, "Close");
  }
  for (const [control, arrived] of [
    [button(page, "Edit details"), page.getByRole("checkbox", { name: "Integrity" })],
    [button(page, "Reorder"), button(page, "Move Run a tender down")],
    [row(page, "Four orders"), button(page, "Add attachment")],
  ]) {
    await audit(control, arrived);
    await button(page, "Back").click();
  }

  await audit(row(page, "Check your understanding"), button(page, "Add question"));
  await button(page, "Add question").click();
  await audit(button(page, "Done"), shown(page, "Check the marked fields."));
  await confirm(page, "Close");
  await button(page, "Back").click();
  await row(page, "Run a tender").click();
  await audit(button(page, "Preview"), row(simulationFrame(page), "Name that model"));
});

test("Enrollments, events, areas and people have no axe violation", async ({ school, device }) => {
  const { program } = await halfwayLearner(school);
  const page = await openAsAdmin(device, school);
  const audit = auditor(page);
  await radio(page, "Enrollments").click();
  await audit(row(page, program.title), row(page, "Registry clerk"));
  await audit(row(page, "Registry clerk"), button(page, "Issue certificate"));
  await audit(button(page, "Issue certificate"), button(page, "Cancel"));

  await device.open("/manage");
  await audit(radio(page, "School"), row(page, "Events"));
  for (const [name, opener] of [
    ["Events", button(page, "Add event")],
    ["Areas", button(page, "Add area")],
    ["People", row(page, "Administrator")],
  ]) {
    await audit(row(page, name), opener);
    await audit(opener, button(page, "Save"));
    await confirm(page, "Close");
    await button(page, "Back").click();
  }
});
