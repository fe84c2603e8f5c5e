import { afterAll } from "vitest";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { caseStudyLesson, quizLesson, simulationLesson, startSchool, videoLesson } from "../../../server/testing";
import { startDevice, type Device } from "./device";
import { enrolledIn, type Enrolled } from "./programs";

/** One server for a test file. Each test brings its own learner and program. */
export const school = await startSchool();
afterAll(() => school.close());

export type Scene = Enrolled &
  Record<"video" | "quiz" | "simulation" | "caseStudy", PackagedLesson> & { phone: Device };

/** A learner with a phone, enrolled in a 100-second video, a ten-question quiz, a simulation and a case study. */
export async function learnerWithPhone(): Promise<Scene> {
  const plans = [
    videoLesson({ durationSec: 100 }),
    quizLesson(),
    simulationLesson(),
    caseStudyLesson({ attachments: {} }),
  ];
  const enrolled = await enrolledIn(school, plans);
  const [video, quiz, simulation, caseStudy] = enrolled.lessons as [
    PackagedLesson,
    PackagedLesson,
    PackagedLesson,
    PackagedLesson,
  ];
  return { ...enrolled, video, quiz, simulation, caseStudy, phone: await startDevice(school, enrolled.user.email) };
}
