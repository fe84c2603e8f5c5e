import { caseStudyLesson } from "../server/testing";
import { enrolledLearner } from "../tests/support/enrolledLearner";
import { downloadProgram } from "./steps/journey";
import { expect, test } from "./support";

test("a browser that cannot tell its free space, as Safari before 17, still downloads", async ({ school, device }) => {
  await device.context.addInitScript(() => delete StorageManager.prototype.estimate);
  const { learner, program } = await enrolledLearner(school, [caseStudyLesson()]);
  await downloadProgram(device, learner, program);
  expect(await device.page.evaluate(() => "estimate" in navigator.storage)).toBe(false);
});
