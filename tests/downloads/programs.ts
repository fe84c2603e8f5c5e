import { randomUUID } from "node:crypto";
import type { Package } from "@/domain/schemas/catalog";
import { createProgram, enroll, giveSmallVersion, videoBytes, videoLesson } from "../../server/testing";
import type { LessonPlan, ProgramPlan, TestSchool, TestUser } from "../../server/testing";
import { zipOf, type ZipMembers } from "../../server/testing/courses";

/** Each call stands for a file of its own. Use one plan twice to share that file. */
export const video = (sizeBytes: number, title = "Lecture"): LessonPlan => videoLesson({ sizeBytes, title });

export async function enrolledIn(school: TestSchool, learner: TestUser, plan: ProgramPlan): Promise<Package> {
  const created = await createProgram(school.admin, plan);
  await enroll(learner, created.program.id);
  return created;
}

/** Each video also has a small version, of a fifth of its size. */
export async function enrolledInTwoSizes(school: TestSchool, learner: TestUser, plan: ProgramPlan): Promise<Package> {
  const { program, lessons } = await enrolledIn(school, learner, plan);
  for (const lesson of lessons) {
    if (lesson.type === "video")
      await giveSmallVersion(school, lesson, { sizeBytes: (lesson.files[0]?.sizeBytes ?? 0) / 5 });
  }
  return learner.get(`/programs/${program.id}/package`);
}

export const captionText = (words: string): string => `WEBVTT\n\n00:00.000 --> 00:09.000\n${words}\n`;

export async function replaceVideo({ admin }: TestSchool, lessonId: string, sizeBytes: number): Promise<void> {
  const { path } = await admin.upload(videoBytes({ sizeBytes, seed: randomUUID() }), "replacement.mp4");
  await admin.patch(`/admin/lessons/${lessonId}`, { mediaPath: path });
}

export async function replaceCourse({ admin }: TestSchool, lessonId: string, members: ZipMembers): Promise<void> {
  const { path } = await admin.upload(zipOf(members), "replacement.zip");
  await admin.patch(`/admin/lessons/${lessonId}`, { mediaPath: path });
}
