import type { Package } from "@/domain/schemas/catalog";
import { createProgram, videoBytes, type TestSchool, type TestUser } from "../../server/testing";

let seed = 0;

/** A video lesson whose file is of this size and unlike any other. */
export async function video(school: TestSchool, sizeBytes: number, title = "Lecture", name = "lecture.mp4") {
  const file = await school.admin.upload(videoBytes({ sizeBytes, seed: ++seed }), name);
  return { type: "video" as const, title, mediaPath: file.path };
}

export async function enrolledIn(
  school: TestSchool,
  learner: TestUser,
  content: NonNullable<Parameters<typeof createProgram>[1]>,
): Promise<Package> {
  const created = await createProgram(school.admin, content);
  await learner.post("/enrollments", { programId: created.program.id });
  return created;
}

export async function replaceVideo(school: TestSchool, lessonId: string, sizeBytes: number): Promise<void> {
  await school.admin.patch(`/admin/lessons/${lessonId}`, { mediaPath: (await video(school, sizeBytes)).mediaPath });
}
