import { caseStudyLesson, pdfBytes, startSchool, videoLesson } from "../../../server/testing";
import { courseLesson } from "../../../server/testing/courses";
import { enrolledLearner } from "../../support/enrolledLearner";
import { markSoundOnly } from "../../support/soundOnly";
import { createBrowserView } from "./browserView";

const school = await startSchool();
const view = createBrowserView((result) => void process.send({ id: "view", result }));
let learner;

const answers = {
  ...view,
  /** In a program of all four types, or of one case study or one lecture, or of `courses`: ZIPs in base64. */
  async enrolledLearner({ pdfNames, lecture, soundOnly, courses } = {}) {
    const attachments = pdfNames && Object.fromEntries(pdfNames.map((name) => [name, pdfBytes(name)]));
    const only = (attachments && caseStudyLesson({ attachments })) ?? (lecture && videoLesson(lecture));
    const plans = only ? [only] : courses?.map((zip) => courseLesson(Buffer.from(zip, "base64")));
    const enrolled = await enrolledLearner(school, plans);
    if (soundOnly) await markSoundOnly(school, enrolled.lessons[0]);
    learner = enrolled.learner;
    return enrolled;
  },
  codeFor: (email) => school.codeFor(email),
  adminPost: ({ path, body }) => school.admin.post(path, body),
  async replaceSimulation({ id, html }) {
    const { path } = await school.admin.upload(html, "simulation.html");
    await school.admin.patch(`/admin/lessons/${id}`, { mediaPath: path });
  },
  /** As the learner who was enrolled last. */
  get: (path) => learner.get(path),
};

process.on("message", async ({ id, name, argument }) => {
  try {
    process.send({ id, result: await answers[name](argument) });
  } catch (error) {
    process.send({ id, error: String(error) });
  }
});
process.on("disconnect", () => Promise.all([school.close(), view.close()]));
process.send({ id: "start", result: school.url });
