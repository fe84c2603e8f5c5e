import { layOut, watchModals } from "./standIns/iosWindow";
import { killApp, launchApp, signIn } from "./support/app";
import { startSchoolProcess } from "./support/school";

let school;

beforeAll(async () => {
  school = await startSchoolProcess();
  phone.serverUrl = school.url;
});
afterEach(killApp);
afterAll(() => school.close());

const touch = (pageY, timestamp) => ({ nativeEvent: { pageX: 180, pageY, timestamp } });

test("sheets share one native Modal, a double tap counts once, and iOS scrolls a text area over the keyboard", async () => {
  const { program } = await school.enrolledLearner();
  const app = launchApp();
  const modals = watchModals();
  const buttonNamed = (name) => app.eventually(() => app.screen.getByRole("button", { name }));
  await signIn(app, school, "admin@example.org");
  await app.see(/Pick a program to start/);
  app.router.push(`/manage/program/${program.id}`);

  // A sheet over a sheet, both closed at once.
  await app.press("Add module");
  await app.type("Title", "Half a title");
  await app.press("Close");
  await app.press("Keep editing");
  expect((await app.eventually(() => app.screen.getByLabelText("Title"))).props.value).toBe("Half a title");
  await app.press("Close");
  await app.press("Discard");
  await app.eventually(() => expect(modals.presented.size).toBe(0));

  // One sheet in the place of another, and its button under the finger.
  app.fire.press(await buttonNamed("Delete Quiz lesson"), touch(700, 1_000));
  await app.see(/This completes no enrollment/);
  expect([modals.presented.size, modals.faults]).toEqual([1, []]);
  app.fire.press(await buttonNamed("Delete"), touch(705, 1_450));
  app.fire.press(await buttonNamed("Cancel"), touch(760, 1_500));
  await app.eventually(() => expect(modals.presented.size).toBe(0));

  await app.press("Edit details");
  const area = await app.eventually(() => app.screen.getByLabelText("Description"));
  const layout = layOut({ viewport: { top: 70, height: 520 }, field: { top: 400, height: 132 } });
  app.fire(area, "focus");
  expect(layout.scrolled).toBe(0);
  const hiddenBelow = () => layout.field.top - layout.scrolled + layout.field.height - 70 - layout.viewport.height;
  layout.viewport.height = 260;
  app.fire(area, "layout", { persist() {}, nativeEvent: { layout: {} } });
  layout.field.height = 180;
  app.fire(area, "contentSizeChange");
  // Android's own ScrollView keeps the focused field in view.
  if (phone.android) expect(layout.scrolled).toBe(0);
  else expect(hiddenBelow()).toBe(-8);

  expect((await school.get(`/programs/${program.id}/package`)).lessons).toHaveLength(4);
});
