import { caseStudyLesson, pdfBytes, startSchool, videoLesson } from "../../../server/testing";
import { enrolledLearner } from "../../support/enrolledLearner";
import { markSoundOnly } from "../../support/soundOnly";

const school = await startSchool();
let learner;

const answers = {
  /** In a program of all four types, or of one case study or one lecture. */
  async enrolledLearner({ pdfNames, lecture, soundOnly } = {}) {
    const attachments = pdfNames && Object.fromEntries(pdfNames.map((name) => [name, pdfBytes(name)]));
    const only = (attachments && caseStudyLesson({ attachments })) ?? (lecture && videoLesson(lecture));
    const enrolled = await enrolledLearner(school, only && [only]);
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

process.on("message", async ({ name, argument }) => process.send({ result: await answers[name](argument) }));
process.on("disconnect", () => school.close());
process.send({ result: school.url });
