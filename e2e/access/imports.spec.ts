import { chooseFile, openAsAdmin } from "../steps/admin";
import { button, sheet } from "../steps/controls";
import { essentials, tour } from "./tour";

const BANK = "::Deadline::How many days? {#30}\n\nWho signs the award? {=The head of the authority ~The clerk}";
const LIST = "Email;Name;Organisation;Grade\nnew.colleague@example.org;New Colleague;Customs;7\nwrong@example;;;";

tour("imports", async ({ school, device, page, audit, visit, peek }) => {
  const { program, lessons } = await essentials(school);
  await openAsAdmin(device, school, `/manage/lesson/${program.id}/${lessons[1].id}`);
  await peek(button(page, "Import questions"));
  await button(page, "Import questions").click();
  await chooseFile(page, "Choose file", "bank.txt", "Not a bank");
  await audit(sheet(page).getByRole("alert"));
  await chooseFile(page, "Choose file", "bank.txt", BANK);
  await audit(button(page, "Add 1 question"));

  await device.open(`/manage/learners/${program.id}`);
  await visit(button(page, "Add learners"), sheet(page));
  await chooseFile(page, "Choose file", "list.csv", LIST);
  await audit(button(page, "Add 1 learner"));
  await visit(button(page, "Add 1 learner"), page.getByText("1 learner was added."));
});
