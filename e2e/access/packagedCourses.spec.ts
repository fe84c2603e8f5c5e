import { courseLesson, scormZip } from "../../server/testing/courses";
import { enrolledLearner } from "../../tests/support/enrolledLearner";
import { scoCourse, scoPage } from "../../tests/support/scormCourses";
import { button, shown } from "../steps/controls";
import { closeCourse, courseFrame, pressInCourse } from "../steps/courses";
import { lessonPath } from "../steps/lessons";
import { tour } from "./tour";

tour("packagedCourses", async ({ school, device, page, audit, peek }) => {
  const parts = ["Budgets", "Audits"].map((title) => ({ title, href: `index.html?part=${title}` }));
  const { learner, lessons } = await enrolledLearner(school, [
    courseLesson(scoCourse("1.2")),
    courseLesson(scormZip("2004", { "index.html": scoPage("2004") }, parts), { body: "Take both parts." }),
  ]);
  await device.signIn(learner.email);
  await device.open(lessonPath(lessons[0]));
  await audit(courseFrame(page).getByText("Next page"));
  await pressInCourse(page, "Pass");
  await closeCourse(page);
  await audit(shown(page, "All done here"));
  await peek(button(page, "Start over"));

  await device.open(lessonPath(lessons[1]));
  await button(page, "Budgets").click();
  await pressInCourse(page, "Pass");
  await closeCourse(page);
  await audit(shown(page, "Finished 1 of the 2 parts needed"));
});
