import { confirm, openAsAdmin } from "../steps/admin";
import { button, row, shown } from "../steps/controls";
import { halfwayLearner } from "../steps/halfwayLearner";
import { tour } from "./tour";

tour("people", async ({ school, device, page, audit, visit, peek }) => {
  const { program, learner } = await halfwayLearner(school);
  await school.admin.patch(`/admin/users/${learner.id}`, { organisation: "Land Registry" });
  await openAsAdmin(device, school, `/manage/learners/${program.id}`);
  await peek(button(page, "All organisations"));
  await row(page, "Registry clerk").click();
  await peek(button(page, "Remove from program"));
  await visit(button(page, "Account and other programs"), button(page, "Suspend"));
  for (const action of ["Edit details", "Suspend", "Delete account"]) await peek(button(page, action));
  await button(page, "Suspend").click();
  await confirm(page, "Suspend");
  await peek(button(page, "Let back in"));

  await device.open("/manage/activity");
  await audit(shown(page, "Suspended Registry clerk"));
});
