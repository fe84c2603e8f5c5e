export { createClient, type Answer, type Client } from "./client";
export { ADMIN_EMAIL, startSchool, type TestSchool, type TestUser } from "./school";
export { fixture, noise, pdfBytes, SIMULATION_HTML, videoBytes } from "./files";
export {
  addLesson,
  caseStudyLesson,
  createProgram,
  enroll,
  questions,
  quizLesson,
  simulationLesson,
  uploadCaptions,
  videoLesson,
  type LessonPlan,
  type ProgramPlan,
} from "./programs";
export { converted, giveFullVersion, giveSmallVersion, uploadUnconverted } from "./recordings";
