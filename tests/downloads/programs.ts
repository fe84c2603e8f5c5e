import { randomUUID } from "node:crypto";
import type { Package } from "@/domain/schemas/catalog";
import { createProgram, enroll, videoBytes, videoLesson } from "../../server/testing";
import type { LessonPlan, ProgramPlan, TestSchool, TestUser } from "../../server/testing";

/** Each call stands for a file of its own. Use one plan twice to share that file. */
export const video = (sizeBytes: number, title = "Lecture"): LessonPlan => videoLesson({ sizeBytes, title });

export async function enrolledIn(school: TestSchool, learner: TestUser, plan: ProgramPlan): Promise<Package> {
  const created = await createProgram(school.admin, plan);
  await enroll(learner, created.program.id);
  return created;
}

export async function replaceVideo({ admin }: TestSchool, lessonId: string, sizeBytes: number): Promise<void> {
  const { path } = await admin.upload(videoBytes({ sizeBytes, seed: randomUUID() }), "replacement.mp4");
  await admin.patch(`/admin/lessons/${lessonId}`, { mediaPath: path });
}
