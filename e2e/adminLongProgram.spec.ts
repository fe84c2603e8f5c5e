import { createProgram, quizLesson, questions } from "../server/testing";
import { expect, test } from "./support";

test("the screens that draw a long program gradually end up with every lesson", async ({ school, device }) => {
  const quiz = (title) => quizLesson({ title, questions: questions(1) });
  const { program } = await createProgram(school.admin, {
    lessons: Array.from({ length: 120 }, (_, i) => quiz(`L${i}x`)),
  });
  for (let m = 0; m < 10; m++) {
    const added = await school.admin.post(`/admin/programs/${program.id}/modules`, { title: `M${m}` });
    for (const letter of "ab") await school.admin.post(`/admin/modules/${added.id}/lessons`, quiz(`M${m}${letter}`));
  }
  const enrollment = await school.admin.post("/enrollments", { programId: program.id });
  await device.signIn(school.admin.email);
  for (const screen of [`program/${program.id}`, `order/${program.id}`, `enrollment/${enrollment.id}`]) {
    await device.open(`/manage/${screen}`);
    for (const title of ["L0x", "L119x", "M9b"])
      await expect(device.page.getByText(title, { exact: true })).toBeVisible();
  }
});
