import { startSchool } from "../../../server/testing";
import { enrolledLearner } from "../../support/enrolledLearner";

const school = await startSchool();
let learner;

const answers = {
  async enrolledLearner() {
    const enrolled = await enrolledLearner(school);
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
